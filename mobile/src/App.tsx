import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from './api/QueryProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RecoveryScreen } from './components/RecoveryScreen';
import { ToastHost } from './components/ToastHost';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { useStoreLoad } from './stores/useStoreLoad';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: Services;
  initialStoreLoad: Promise<void>;
}

export function App({ services, initialStoreLoad }: AppProps): ReactNode {
  const { status, retryLoad } = useStoreLoad(initialStoreLoad);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  return (
    <ServicesContext value={services}>
      <QueryProvider>
        {isReady && (
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider>
                  <View className="flex-1" onLayout={hideSplashScreen}>
                    {status === 'failed' ? (
                      <RecoveryScreen cause="storage" onRetry={retryLoad} />
                    ) : (
                      <ErrorBoundary>
                        <RootNavigator />
                        <ToastHost />
                      </ErrorBoundary>
                    )}
                  </View>
                </ThemeProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        )}
      </QueryProvider>
    </ServicesContext>
  );
}
