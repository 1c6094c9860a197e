/** The heart-and-tally mark in a square of `LOGO_SIZE` units. */
export const LOGO_SIZE = 100;

export const HEART_PATH =
  'M50 94C33 80.5 2 59 2 32.5 2 17 13.5 7 27 7c9.5 0 18 4.8 23 13 5-8.2 13.5-13 23-13 13.5 0 25 10 25 25.5C98 59 67 80.5 50 94Z';
export const TALLY_PATH = 'M33.5 32v29M44.5 32v29M55.5 32v29M66.5 32v29M25 55.5l50-18';
export const TALLY_STROKE_WIDTH = 5.2;
