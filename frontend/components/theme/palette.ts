import colours from './colours.json';

export type Palette = typeof colours.light;
/** Each is also a twrnc colour: `bg-card`, `border-line`. `paper` is white in both themes, for a camera to read. */
export type Colour = keyof Palette;

export const PALETTES: Record<'light' | 'dark', Palette> = colours;

/** A meaning, shown as a text colour on its own fill. */
export const TONES = {
  neutral: { ink: 'quiet', fill: 'line' },
  green: { ink: 'green', fill: 'greenFill' },
  solid: { ink: 'ink', fill: 'brand' },
  amber: { ink: 'amber', fill: 'amberFill' },
  error: { ink: 'error', fill: 'errorFill' },
  red: { ink: 'red', fill: 'redFill' },
  blue: { ink: 'blue', fill: 'blueFill' },
} as const satisfies Record<string, { ink: Colour; fill: Colour }>;

export type Tone = keyof typeof TONES;
