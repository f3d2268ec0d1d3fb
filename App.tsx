import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastOutlet} from 'components/content/ToastOutlet';
import {AppContent} from 'components/screens/AppContent';
import {CrashScreen} from 'components/screens/CrashScreen';
import {ServicesContext} from 'hooks/useServices';
import {ToastProvider} from 'hooks/useToast';
import {dailyKpFeed} from 'network/dailyKp';
import type {Services} from 'services/appServices';
import {PALETTE} from 'theme/colors';
import {logError} from 'utils/logger';

interface AppProps {
  services: Services;
}

function handleRenderError(error: unknown): void {
  logError('render failed', error);
}

export function App({services}: AppProps): ReactNode {
  // A cached download could be the cause of the crash, and would cause it again.
  // The daily Kp values stay, because NOAA serves only the last 30 days of them.
  function handleRestart(): void {
    services.queryClient.removeQueries({predicate: query => query.queryKey[0] !== dailyKpFeed.queryKey[0]});
  }

  return (
    <GestureHandlerRootView style={{flex: 1, backgroundColor: PALETTE.background}}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError} onReset={handleRestart}>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <ToastProvider>
                <AppContent />
                <ToastOutlet />
              </ToastProvider>
            </QueryClientProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
