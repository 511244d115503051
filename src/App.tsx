import Ionicons from '@expo/vector-icons/Ionicons';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashScreen } from '@/components/CrashScreen';
import { ToastHost } from '@/components/Toast';
import { ServicesContext } from '@/hooks/useServices';
import { createI18n } from '@/i18n';
import { getPhoneLocale } from '@/i18n/locales';
import { RootNavigation } from '@/navigation/RootNavigation';
import { type AppOptions, type AppServices, createAppServices } from '@/services/appServices';
import { FONT_SOURCES } from '@/theme/typography';

import { PreferencesProvider } from './PreferencesProvider';

void SplashScreen.preventAutoHideAsync();

type AppProps = AppOptions & { onLaunch?: (services: AppServices) => void };

function AppProviders({ apiUrl, device, onLaunch }: AppProps) {
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    void Promise.all([
      createAppServices({ apiUrl, device }),
      loadAsync({ ...FONT_SOURCES, ...Ionicons.font }),
    ])
      .then(([createdServices]) => setServices(createdServices), showBoundary)
      .finally(SplashScreen.hide);
  }, [apiUrl, device, showBoundary]);

  useEffect(() => {
    if (services) onLaunch?.(services);
  }, [services, onLaunch]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <PreferencesProvider>
            <ErrorBoundary
              // A cached response that causes the crash would cause it again, also after a restart.
              onReset={() => onlineManager.isOnline() && services.queryClient.removeQueries()}
              fallbackRender={({ resetErrorBoundary }) => (
                <CrashScreen onRetry={resetErrorBoundary} />
              )}
            >
              <RootNavigation />
            </ErrorBoundary>
            <ToastHost />
          </PreferencesProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

export function App({ apiUrl, device, onLaunch }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {/* Catches a failed launch, when the stored language and theme are not available. */}
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <I18nextProvider i18n={createI18n(getPhoneLocale(device.system.getLanguageCodes()))}>
                <CrashScreen onRetry={resetErrorBoundary} />
              </I18nextProvider>
            )}
          >
            <AppProviders apiUrl={apiUrl} device={device} onLaunch={onLaunch} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
