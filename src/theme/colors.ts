import type { SeatColor } from '@/game/seatColors';

export type Gradient = readonly [string, string, ...string[]];

/** Colors that are equal in both color schemes. */
export const fixedColors = {
  white: '#FFFFFF',
  /** Text and dark pills on a seat color. */
  ink: '#1B120D',
  inkMuted: 'rgba(27, 18, 13, 0.55)',
  inkFaint: 'rgba(27, 18, 13, 0.14)',
  designation: '#FFD15C',
  night: '#B9C6FF',
  scrim: 'rgba(12, 8, 6, 0.8)',
  dialogScrim: 'rgba(12, 8, 6, 0.6)',
} as const;

const lightColors = {
  background: '#FFF9F0',
  surface: '#FFFFFF',
  row: '#FFF9F0',
  control: '#FFFFFF',
  track: '#F4EBDD',
  trackSelection: '#FFFFFF',
  text: '#2A1D17',
  secondaryText: '#75655B',
  selectionText: '#B4380B',
  divider: '#F1E7D9',
  outline: '#EBD9C6',
  primary: '#B4380B',
  primaryTint: '#FFEDE0',
  gain: '#0F7A52',
  loss: '#C62F1E',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#16110E',
  surface: '#211914',
  row: '#2C221C',
  control: '#342922',
  track: '#16110E',
  trackSelection: '#43362D',
  text: '#FFF6EA',
  secondaryText: '#B7A597',
  selectionText: '#FFF6EA',
  divider: '#342922',
  outline: '#4A3C33',
  primary: '#D2501F',
  primaryTint: '#3A2015',
  gain: '#7DEBBE',
  loss: '#FF9C88',
};

/** Menus are light; the table, the roll and their overlays are dark. */
export const schemeColors = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof schemeColors;

export type ColorToken = keyof Colors | keyof typeof fixedColors;

export const gradients = {
  primary: ['#B4380B', '#D2501F'],
  hero: ['#B4380B', '#E2602F'],
  victory: ['#FFD15C', '#FFB22E'],
  pressed: ['rgba(27, 18, 13, 0.26)', 'rgba(27, 18, 13, 0)'],
} satisfies Record<string, Gradient>;

/** Background and foreground pairs for tags and icon tiles on light surfaces. */
export const tints = {
  neutral: { background: '#F4EBDD', foreground: '#64554B' },
  red: { background: '#FFE4DE', foreground: '#B02717' },
  amber: { background: '#FFF0C8', foreground: '#7D5600' },
  green: { background: '#DCF6E9', foreground: '#0B6E49' },
  blue: { background: '#DDEFFF', foreground: '#0F63A8' },
  violet: { background: '#ECE4FF', foreground: '#6238C4' },
};
export type Tint = keyof typeof tints;

/** A seat's gradient runs from `highlight` to the stored `Seat.color`. */
export const seatPalette: Record<SeatColor, { name: string; highlight: string }> = {
  '#FF6A55': { name: 'Coral', highlight: '#FF9478' },
  '#FFB22E': { name: 'Amber', highlight: '#FFD15C' },
  '#38C793': { name: 'Mint', highlight: '#6FE3B4' },
  '#48A6F7': { name: 'Sky', highlight: '#7CC8FF' },
  '#A282F7': { name: 'Violet', highlight: '#C5ACFF' },
  '#F97DBB': { name: 'Pink', highlight: '#FFA8D6' },
  '#A9D443': { name: 'Lime', highlight: '#CDEB72' },
  '#E4D6BA': { name: 'Ivory', highlight: '#F8F0DF' },
};
