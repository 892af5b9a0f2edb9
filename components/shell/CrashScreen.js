import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../lib/AppContext';
import { EmptyState } from '../ui';

export function CrashScreen({ error }) {
  const { crashReporter } = useServices();
  useEffect(() => {
    crashReporter.record(error);
  }, [crashReporter, error]);

  return (
    <View className="flex-1 justify-center bg-page p-4">
      <EmptyState
        icon="alert-circle"
        tone="red"
        title="This screen didn't open"
        message="Your passes and orders are safe. Check your connection and reload."
        action={{ label: 'Reload', onPress: reloadAppAsync }}
      />
    </View>
  );
}
