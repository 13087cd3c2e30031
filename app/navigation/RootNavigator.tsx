import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSynchronization } from '@/hooks/offline/useSynchronization';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const session = useStore(useServices().session.store);
  const { colors, isDark } = useTheme();
  useSynchronization();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.errorFill,
    },
  };
  return (
    <NavigationContainer key={session?.person.id} theme={navigationTheme} onReady={hideSplashScreen}>
      {session ? <SignedInNavigator storedPerson={session.person} /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
