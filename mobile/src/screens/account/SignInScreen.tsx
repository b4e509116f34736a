import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInSheet } from '../../components/account/SignInSheet';
import { Button } from '../../components/ui/Button';
import { Mark } from '../../components/ui/Mark';
import { Notice } from '../../components/ui/Notice';
import { Page, PageScrollView } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { SPACE } from '../../constants/theme';
import { useAccountState } from '../../hooks/use-account';
import { useAppServices } from '../../hooks/use-services';
import { accountText } from '../../i18n/account';
import { commonText } from '../../i18n/common';

export function SignInScreen(): ReactNode {
  const { SignInAccessory } = useAppServices().adapters;
  const { signOutReason } = useAccountState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Page>
      <PageScrollView>
        <View style={styles.brand}>
          <Mark size={104} />
          <Text variant="display" role="heading">
            {commonText.appName}
          </Text>
          <Text tone="muted" isCentered style={styles.tagline}>
            {accountText.tagline}
          </Text>
        </View>
        {signOutReason === 'refused' && (
          <Notice tone="caution" message={accountText.sessionEnded} />
        )}
        <Button size="large" label={accountText.signIn} onPress={() => setIsSheetOpen(true)} />
        <Text variant="caption" tone="muted" isCentered>
          {accountText.audience}
        </Text>
        {SignInAccessory && <SignInAccessory />}
      </PageScrollView>
      {isSheetOpen && <SignInSheet onClose={() => setIsSheetOpen(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
  },
  tagline: { maxWidth: 300 },
});
