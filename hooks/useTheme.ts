import { createContext, use } from 'react';

import { darkColors, lightColors, shadows, type Palette } from '@/constants/theme';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  cardShadow: string | undefined;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, cardShadow: shadows.card };
export const darkTheme: Theme = { isDark: true, colors: darkColors, cardShadow: undefined };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
