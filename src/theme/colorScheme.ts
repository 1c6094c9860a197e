import { createContext, useContext } from 'react';

import { fixedColors, schemeColors, type ColorScheme, type ColorToken } from './colors';

const COLORS_BY_SCHEME: Record<ColorScheme, Record<ColorToken, string>> = {
  light: { ...fixedColors, ...schemeColors.light },
  dark: { ...fixedColors, ...schemeColors.dark },
};

/** Set per screen; it does not follow the system's dark mode. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Record<ColorToken, string> {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Marks the selected option of a bordered group. */
export function useSelectionStyle() {
  const { primary, primaryTint } = useColors();
  return { borderColor: primary, backgroundColor: primaryTint };
}
