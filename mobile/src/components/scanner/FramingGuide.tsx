import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/use-theme';
import { scannerText } from '../../i18n/scanner';
import { Text } from '../ui/Text';

const CORNER_SIZE = 36;
const CORNER_WIDTH = 4;

/** Keeps white text readable over a white sticker. */
const MASK_COLOR = 'rgba(0, 0, 0, 0.62)';

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Dims the preview above and below a sticker-shaped window. The whole photo is still read. */
export function FramingGuide({ isReading }: { isReading: boolean }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.mask}>
        <Text variant="strong" tone="onAccent" isCentered maxFontSizeMultiplier={1.3}>
          {scannerText.aimTitle}
        </Text>
      </View>
      <View style={styles.window}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
      <View aria-live="polite" style={styles.mask}>
        {isReading && <ActivityIndicator color={palette.onAccent} aria-hidden />}
        <Text variant="label" tone="onAccent" isCentered maxFontSizeMultiplier={1.3}>
          {isReading ? scannerText.reading : scannerText.aimMessage}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  mask: {
    flex: 2,
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    backgroundColor: MASK_COLOR,
  },
  window: { flex: 3, margin: SPACE.sm },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: palette.accentFill,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: RADIUS.control,
  },
}));
