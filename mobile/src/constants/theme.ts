import type { TextStyle } from 'react-native';

export { RADIUS, SPACE } from '@laneworth/core/design';

export const MIN_TARGET_SIZE = 48;
export const HEADER_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 600;

/** The gap between the parts of a row, and the padding of a compact card. */
export const ROW_GAP = 12;

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  hero: { fontSize: 48, lineHeight: 54, fontWeight: '900', letterSpacing: -1, ...tabularFigures },
  display: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '900',
    letterSpacing: -0.5,
    ...tabularFigures,
  },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', ...tabularFigures },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700', ...tabularFigures },
  figure: { fontSize: 16, lineHeight: 22, fontWeight: '800', ...tabularFigures },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** A palette color that has a matching tint for backgrounds. */
export type StatusTone = 'accent' | 'good' | 'caution' | 'bad';
export type Tone = StatusTone | 'text' | 'muted' | 'onAccent';
