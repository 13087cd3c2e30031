import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { i18n } from '@/config/i18n';
import { useServices } from '@/hooks/useServices';
import { darkTheme, lightTheme, ThemeContext } from '@/hooks/useTheme';
import { resolveLanguage } from '@/services/preferences';

/** Apply the language and the theme, each from the user's preference or from the device. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const preferences = useStore(useServices().preferences.store);
  const systemAppearance = useColorScheme();
  const language = resolveLanguage(preferences.language, useLocales());
  const appearance = preferences.appearance === 'system' ? systemAppearance : preferences.appearance;
  const theme = appearance === 'dark' ? darkTheme : lightTheme;

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
