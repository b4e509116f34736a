/** The design tokens that the app and the back office share. LOOK.md explains their use. */

export interface Palette {
  page: string;
  card: string;
  divider: string;
  outline: string;
  text: string;
  muted: string;
  accentFill: string;
  onAccent: string;
  accent: string;
  good: string;
  caution: string;
  bad: string;
  accentTint: string;
  goodTint: string;
  cautionTint: string;
  badTint: string;
  dangerFill: string;
  scrim: string;
}

export const LIGHT_PALETTE: Palette = {
  page: '#ffffff',
  card: '#f1f5f9',
  divider: '#e2e8f0',
  outline: '#7c8ba1',
  text: '#0f172a',
  muted: '#5b6b81',
  accentFill: '#5b5eea',
  onAccent: '#ffffff',
  accent: '#4338ca',
  good: '#15803d',
  caution: '#b45309',
  bad: '#b91c1c',
  accentTint: '#ebedff',
  goodTint: '#e9fbef',
  cautionTint: '#fff6e0',
  badTint: '#feecec',
  dangerFill: '#b91c1c',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export const DARK_PALETTE: Palette = {
  page: '#0a0f1e',
  card: '#111827',
  divider: '#1f2937',
  outline: '#64748b',
  text: '#ffffff',
  muted: '#94a3b8',
  accentFill: '#5b5eea',
  onAccent: '#ffffff',
  accent: '#818cf8',
  good: '#22c55e',
  caution: '#f59e0b',
  bad: '#f87171',
  accentTint: '#1c2148',
  goodTint: '#0f2a21',
  cautionTint: '#2d2314',
  badTint: '#32191f',
  dangerFill: '#b91c1c',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { control: 12, card: 16, pill: 20, sheet: 24 } as const;

/** The mark on a 96 x 96 grid: a lane that narrows toward the horizon, with its centre line. */
export const MARK_PATHS = [
  'M17 74 37 22h6L31 74z',
  'M79 74 59 22h-6l12 52z',
  'M44.4 74l.7-16h5.8l.7 16z',
  'M45.5 50l.5-12h4l.5 12z',
  'M46.3 31l.4-9h2.6l.4 9z',
] as const;
