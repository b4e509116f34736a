import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { commonText } from '../../i18n/common';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTRY_OFFSET = 120;
const DRAG_START_DISTANCE = 8;
const DRAG_DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For a child that is a list: the sheet takes its full height and does not scroll itself. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function animateToRest(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: 180,
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** A bottom sheet, open while mounted. Dragging its header down closes it. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => animateToRest(offset), [offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) =>
          dy > DRAG_DISMISS_DISTANCE ? onClose() : animateToRest(offset),
        onPanResponderTerminate: () => animateToRest(offset),
      }),
    [offset, onClose],
  );
  const position = {
    marginTop: insets.top + SPACE.xxl,
    paddingBottom: insets.bottom,
    transform: [{ translateY: offset }],
  };

  return (
    <Overlay label={title} alignment="flex-end" onClose={onClose}>
      <Animated.View style={[styles.sheet, isFullHeight && layout.fill, position]}>
        <View {...panHandlers}>
          <View style={styles.handle} />
          <View style={[layout.row, styles.header]}>
            <Text variant="section" role="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" tone="muted" label={commonText.close} onPress={onClose} />
          </View>
        </View>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    backgroundColor: palette.page,
    borderColor: palette.divider,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  header: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.lg, gap: SPACE.md },
}));
