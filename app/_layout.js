import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { PaymentConfirmations } from '../components/checkout/PaymentConfirmations';
import { StackNavigator } from '../components/shell/StackNavigator';
import { useApp, useStoreValue } from '../lib/AppContext';
import { useConnectionMonitor } from '../lib/hooks/useConnectionMonitor';
import { useLiveUpdates } from '../lib/hooks/useLiveUpdates';
import { usePushNotifications } from '../lib/hooks/usePushNotifications';
import { useOpenSignIn, useResumeWorkspace } from '../lib/navigation';
import { useTheme } from '../lib/theme';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

function SignInOnExpiry() {
  const hasExpired = useStoreValue(useApp().session.store, 'hasExpired');
  const openSignIn = useEffectEvent(useOpenSignIn());
  useEffect(() => {
    if (hasExpired) openSignIn();
  }, [hasExpired]);
  return null;
}

export default function RootLayout() {
  const { scheme } = useTheme();
  useConnectionMonitor();
  useLiveUpdates();
  useResumeWorkspace();
  usePushNotifications();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <StackNavigator>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="auth/sign-in" options={{ animation: 'slide_from_bottom' }} />
      </StackNavigator>
      <SignInOnExpiry />
      <PaymentConfirmations />
    </>
  );
}
