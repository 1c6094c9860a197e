import type { ManaColor } from '@/reference/symbols';

export const MANA_FONT_FAMILY = 'Mana';

/** Loaded when Reference opens. Each glyph fills one em, from the descender to the ascender. */
export const manaFontAssets = { [MANA_FONT_FAMILY]: require('mana-font/fonts/mana.ttf') };

/** `symbol` is the disc behind a mana glyph. `accent` is the stripe on a card of that color. */
export const manaColors: Record<ManaColor | 'colorless', { symbol: string; accent: string }> = {
  W: { symbol: '#F5EFC0', accent: '#E4D6BA' },
  U: { symbol: '#B0D0EE', accent: '#48A6F7' },
  B: { symbol: '#B0A4A6', accent: '#4A3C44' },
  R: { symbol: '#EC8F6C', accent: '#FF6A55' },
  G: { symbol: '#9CCBA2', accent: '#38C793' },
  colorless: { symbol: '#CFC8BF', accent: '#B9AFA5' },
};

/** The glyphs of 0 to 20. */
const NUMBER_GLYPHS = [
  ...'\ue605\ue606\ue607\ue608\ue609\ue60a\ue60b\ue60c\ue60d\ue60e\ue60f',
  ...'\ue610\ue611\ue612\ue613\ue614\ue62a\ue62b\ue62c\ue62d\ue62e',
];

/** Glyphs of the mana font by symbol code. */
export const manaGlyphs: Partial<Record<string, string>> = {
  ...Object.fromEntries(NUMBER_GLYPHS.entries()),
  W: '\ue600',
  U: '\ue601',
  B: '\ue602',
  R: '\ue603',
  G: '\ue604',
  C: '\ue904',
  S: '\ue619',
  X: '\ue615',
  Y: '\ue616',
  Z: '\ue617',
  H: '\ue618',
  L: '\uea2d',
  '½': '\ue902',
  '∞': '\ue903',
  T: '\ue61a',
  Q: '\ue61b',
  E: '\ue907',
  P: '\uea32',
  A: '\ue929',
  D: '\uea2e',
  TK: '\ue9c4',
  PW: '\ue623',
  CHAOS: '\ue61d',
};
