import { LIGHT_PALETTE, MARK_PATHS } from '@laneworth/core/design';
import type { ReactNode } from 'react';

const MARK_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <rect width="96" height="96" rx="24" fill="${LIGHT_PALETTE.accentFill}"/>
    <path d="${MARK_PATHS.join('')}" fill="${LIGHT_PALETTE.onAccent}"/>
  </svg>`,
)}`;

export function Mark({ size }: { size: number }): ReactNode {
  return <img src={MARK_URL} width={size} height={size} alt="" />;
}

export function Favicon(): ReactNode {
  return <link rel="icon" href={MARK_URL} />;
}
