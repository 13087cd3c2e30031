import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces a tree that failed to render with a screen whose button mounts it again, at its initial route. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    // An error in the first render would otherwise stay behind the splash screen.
    hideSplashScreen();
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorScreen onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function ErrorScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={t('offline.crash.title')}
        message={t('offline.crash.message')}
        action={{ label: t('offline.crash.goHome'), icon: 'home-outline', variant: 'primary', onPress: onReset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
