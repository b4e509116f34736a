import { DARK_PALETTE, LIGHT_PALETTE, type Palette, RADIUS, SPACE } from '@laneworth/core/design';

/** Defines core's tokens as CSS variables: `--accentFill`, `--space-md`, `--radius-card`. */
export function applyDesignTokens({ style }: HTMLElement): void {
  for (const role of Object.keys(LIGHT_PALETTE) as (keyof Palette)[]) {
    style.setProperty(`--${role}`, `light-dark(${LIGHT_PALETTE[role]}, ${DARK_PALETTE[role]})`);
  }
  for (const [name, size] of Object.entries(SPACE)) {
    style.setProperty(`--space-${name}`, `${size}px`);
  }
  for (const [name, size] of Object.entries(RADIUS)) {
    style.setProperty(`--radius-${name}`, `${size}px`);
  }
}
