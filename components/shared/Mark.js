import { Image } from 'expo-image';
import markSource from '../../assets/mark-small.png';

/** The Handstamp mark, in white. */
export function Mark({ size, style }) {
  return (
    <Image
      source={markSource}
      accessibilityLabel=""
      style={[{ width: size, height: size }, style]}
    />
  );
}
