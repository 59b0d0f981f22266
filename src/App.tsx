import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashMessage } from './components/CrashMessage';
import { PreferenceProviders } from './components/PreferenceProviders';
import { ToastProvider } from './components/ToastProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { loadStore, type AppStore } from './store/createStore';

/** Renders nothing until the stored state has loaded, so the first frame is already the right one. */
export function App({ services }: { services: Services }) {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void loadStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (store !== null) services.device.hideSplashScreen();
  }, [services, store]);

  if (store === null) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PreferenceProviders>
              <ErrorBoundary FallbackComponent={CrashMessage}>
                <ToastProvider>
                  <AppNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </PreferenceProviders>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
