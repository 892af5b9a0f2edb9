import { View } from 'react-native';
import { useTheme } from '../../lib/theme';

/** Sets the colour variables. In a browser a modal renders outside the app, so it needs its own. */
export function ThemeScope({ children }) {
  return (
    <View className="flex-1" style={useTheme().variableStyle}>
      {children}
    </View>
  );
}
