import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../lib/ToastContext';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
const ToastStateContext = createContext(null);

/** Modals cover the app, so each has an outlet. The toast appears in the one that mounted last. */
export function ToastOutlet() {
  const { toast, outlets, setOutlets } = useContext(ToastStateContext);
  const [outlet] = useState(() => Symbol('outlet'));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    setOutlets((current) => [...current, outlet]);
    return () => setOutlets((current) => current.filter((candidate) => candidate !== outlet));
  }, [outlet, setOutlets]);

  if (!toast || outlets.at(-1) !== outlet) return null;
  return (
    <View
      className="pointer-events-none absolute left-4 right-4 items-center"
      style={{ top: insets.top + 12 }}
    >
      <Card
        role="alert"
        stripeTone={toast.tone}
        className="w-full max-w-[560px] flex-row items-center"
      >
        <IconTile
          name={toast.tone === 'red' ? 'alert-circle' : 'checkmark-circle'}
          tone={toast.tone}
          size={40}
          isRound
        />
        <Text variant="label" className="flex-1">
          {toast.message}
        </Text>
      </Card>
    </View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [outlets, setOutlets] = useState([]);

  const showToast = useCallback((message, tone = 'green') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      <ToastStateContext.Provider value={{ toast, outlets, setOutlets }}>
        {children}
        <ToastOutlet />
      </ToastStateContext.Provider>
    </ToastContext.Provider>
  );
}
