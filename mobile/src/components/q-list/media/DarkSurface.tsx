import { DARK_PALETTE } from '@laneworth/core/design';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaletteContext } from '../../../hooks/use-theme';

/** The camera and the viewer are dark in both themes. */
export function DarkSurface({ children }: { children: ReactNode }): ReactNode {
  return (
    <PaletteContext value={DARK_PALETTE}>
      <StatusBar style="light" />
      {children}
    </PaletteContext>
  );
}
