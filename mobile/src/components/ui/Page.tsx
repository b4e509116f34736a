import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACE } from '../../constants/theme';
import { commonText } from '../../i18n/common';
import { IconButton } from './IconButton';
import { layout, useSurfaces } from './layout';
import { Text } from './Text';

interface PageProps {
  children: ReactNode;
  /** The tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
}

/** Keeps its content clear of the system bars and the keyboard. */
export function Page({ children, isAboveTabBar }: PageProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={useSurfaces().page}>
      <View
        role="main"
        style={[layout.fill, { paddingTop: top, paddingBottom: isAboveTabBar ? 0 : bottom }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function PageScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.pageContent, contentContainerStyle]}
      {...props}
    />
  );
}

interface TitledPageProps {
  title: string;
  /** Rendered at the end of the header. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function TabPage({
  title,
  caption,
  accessory,
  children,
}: TitledPageProps & { caption: string }): ReactNode {
  return (
    <Page isAboveTabBar>
      <View style={[layout.row, styles.tabHeader]}>
        <View style={layout.fill}>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {caption}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </Page>
  );
}

/** A deep link may have no screen under it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function PushedPage({ title, accessory, children }: TitledPageProps): ReactNode {
  return (
    <Page>
      <View style={[styles.pushedHeader, useSurfaces().bottomRule]}>
        <IconButton icon="arrow-back" label={commonText.back} onPress={navigateBack} />
        <Text
          variant="section"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={layout.fill}
        >
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Page>
  );
}

/** Holds a page's main action within the thumb's reach. */
export function PageFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.footer, useSurfaces().topRule]}>{children}</View>;
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  pushedHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: HEADER_HEIGHT,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
  },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
