import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Toast } from './components/Toast';
import { ReducedMotionContext, useSystemReducedMotion } from './hooks/useReducedMotion';
import { ServicesContext } from './hooks/useServices';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createServices } from './services/createServices';
import { FONT_ASSETS } from './styles/fonts';
import { colors } from './styles/theme';

export function App({ adapters }) {
  const [services] = useState(() => createServices(adapters));
  const [i18n] = useState(() =>
    createI18n(services.deviceValues.getValue('language') ?? adapters.device.languageCode),
  );
  const isMotionReduced = useSystemReducedMotion();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useStore(services.sessionStore, ({ status }) => status !== 'restoring');
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    services.session.restoreSession();
    return adapters.network.subscribe((isConnected) =>
      services.connectionStore.setState({ isConnected }),
    );
  }, [adapters, services]);

  useEffect(() => {
    if (isReady) adapters.splashScreen.hide();
  }, [adapters, isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <I18nextProvider i18n={i18n}>
              <ReducedMotionContext value={isMotionReduced}>
                <StatusBar style="light" />
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <Toast />
              </ReducedMotionContext>
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
