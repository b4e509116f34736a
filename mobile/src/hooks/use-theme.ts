import { memoize } from '@laneworth/core/collections';
import { LIGHT_PALETTE, type Palette } from '@laneworth/core/design';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current palette, built once for each. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const getSheet = memoize((palette: Palette) => StyleSheet.create(buildStyles(palette)));
  return function useStyles() {
    return getSheet(usePalette());
  };
}

/** True on a small phone or at a large text size, where decoration gives way to text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
