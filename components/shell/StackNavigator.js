import { Stack } from 'expo-router';
import { useTheme } from '../../lib/theme';

export function StackNavigator({ children }) {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      {children}
    </Stack>
  );
}
