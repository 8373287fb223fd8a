import Ionicons from '@expo/vector-icons/Ionicons';
import { MINUTE_MS } from '@floorcall/domain/time/types';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from './components/RecoveryScreen';
import { ToastHost } from './components/toast';
import { AppNavigation } from './navigation/AppNavigation';
import { ServicesContext, type Services } from './services/services';
import { useSessionStore } from './stores/sessionStore';
import { startSessionSync } from './stores/sync/sessionSync';
import { FONT_SOURCES } from './theme/typography';
import { useColorSchemeName } from './theme/useTheme';

void SplashScreen.preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // The connection store decides when to fetch, and a failed fetch offers Retry.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 5 * MINUTE_MS } },
  });
}

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const isReady =
    useSessionStore((state) => state.isRestored) && (areFontsLoaded || fontError !== null);
  const isDark = useColorSchemeName() === 'dark';

  useEffect(() => startSessionSync(services, queryClient), [services, queryClient]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style={isDark ? 'light' : 'dark'} />
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <AppNavigation />
              </ErrorBoundary>
              <ToastHost />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
