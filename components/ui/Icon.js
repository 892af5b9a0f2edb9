import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';
import glyphMap from '../../assets/ionicons.json';
import fontAsset from '../../assets/ionicons.ttf';
import { getTintStyle, useTheme } from '../../lib/theme';

// Only the icons in use. After using a new one, run `npm run assets`.
export const Ionicons = createIconSet(glyphMap, 'ionicons', fontAsset);

/** Decorative: the control around it carries the label. `tone` is a colour of the theme. */
export function Icon({ name, size = 20, tone = 'foreground' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  );
}

export function IconTile({ name, tone = 'accent', size = 42, isRound }) {
  return (
    <View
      className={`items-center justify-center ${isRound ? 'rounded-full' : 'rounded-md'}`}
      style={[getTintStyle(tone), { width: size, height: size }]}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}
