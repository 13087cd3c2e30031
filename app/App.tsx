import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackHost } from '@/components/ui';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';

import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void services.restoreState().finally(() => setIsRestored(true));
  }, [services]);

  if (!isRestored) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PreferencesProvider>
              <FeedbackHost>
                <ErrorBoundary onError={services.reportError}>
                  <RootNavigator />
                </ErrorBoundary>
              </FeedbackHost>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
