/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
  extrabold: 'Outfit_800ExtraBold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  label: { fontSize: 12, weight: 'semibold' },
  caption: { fontSize: 14, weight: 'regular' },
  body: { fontSize: 16, weight: 'regular' },
  heading: { fontSize: 18, weight: 'semibold' },
  title: { fontSize: 22, weight: 'bold' },
  display: { fontSize: 32, weight: 'extrabold' },
  hero: { fontSize: 42, weight: 'extrabold' },
} satisfies Record<string, { fontSize: number; weight: FontWeight }>;
export type TextVariant = keyof typeof textVariants;

export const textSizeScales = { S: 0.9, M: 1, L: 1.15, XL: 1.3 } as const;

/** Upper bounds for the product of the app's text size and the system's font scale. */
export const maxTextScales = { flowing: 1.7, control: 1.3, compact: 1.1, fixed: 1 } as const;
export type TextScaling = keyof typeof maxTextScales;

/** Metrics of Outfit Bold, as fractions of the font size. */
export const fontMetrics = {
  lineHeight: 1.26,
  digitHeight: 0.71,
  /** From the top of the line box to the middle of a digit. */
  digitCenter: 0.647,
  digitWidth: 0.59,
  averageLetterWidth: 0.56,
} as const;
