import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, ROW_GAP, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  alignEnd: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACE.sm },
  /** Children of equal height, side by side. */
  columns: { flexDirection: 'row', gap: SPACE.sm },
  /** The padding equals a card's border, which keeps the columns aligned. */
  emptyCell: { flex: 1, padding: 1 },
  targetRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACE.sm,
  },
  tightStack: { gap: SPACE.sm },
  stack: { gap: SPACE.md },
  gutter: { paddingHorizontal: SPACE.md },
  /** The content container of a scrolling page or list. */
  pageContent: { flexGrow: 1, padding: SPACE.md, gap: SPACE.md },
  listContent: { flexGrow: 1, padding: SPACE.md, paddingTop: SPACE.sm },
  listItem: { marginBottom: SPACE.sm },
});

export const useSurfaces = createStylesHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  card: {
    backgroundColor: palette.card,
    borderColor: palette.divider,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  highlighted: { backgroundColor: palette.accentTint, borderColor: palette.accentFill },
  topRule: { borderTopWidth: 1, borderTopColor: palette.divider },
  bottomRule: { borderBottomWidth: 1, borderBottomColor: palette.divider },
}));
