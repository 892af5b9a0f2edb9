import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { useTheme } from '../../lib/theme';

// In a browser a covered card gets `display: none`, where FlashList measures every row as 0 and comes
// back blank. Under a transparent one it keeps its layout, and Screen hides it instead.
const PRESENTATION = Platform.OS === 'web' ? 'containedTransparentModal' : 'card';

export function StackNavigator({ children }) {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        presentation: PRESENTATION,
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      {children}
    </Stack>
  );
}
