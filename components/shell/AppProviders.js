import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Philosopher_700Bold } from '@expo-google-fonts/philosopher/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext } from '../../lib/AppContext';
import { startApp } from '../../lib/startApp';
import { Ionicons } from '../ui/Icon';
import { ThemeScope } from '../ui/ThemeScope';
import { ToastProvider } from '../ui/Toast';

const FONT_ASSETS = {
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_700Bold,
  Philosopher_700Bold,
  ...Ionicons.font,
};

export function AppProviders({ services, routes, children }) {
  const [app, setApp] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A browser swaps fonts in as they arrive; a phone does not redraw text that it has laid out.
  const isReady = app !== null && (Platform.OS === 'web' || areFontsLoaded || fontError !== null);

  useEffect(() => {
    startApp({ services, routes }).then(setApp, services.crashReporter.record);
  }, [services, routes]);

  useEffect(() => {
    if (fontError) services.crashReporter.record(fontError);
  }, [fontError, services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext.Provider value={app}>
      <QueryClientProvider client={app.queryClient}>
        <SafeAreaProvider>
          <ThemeScope>
            <ToastProvider>{children}</ToastProvider>
          </ThemeScope>
        </SafeAreaProvider>
      </QueryClientProvider>
    </AppContext.Provider>
  );
}
