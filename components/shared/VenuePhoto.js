import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useServices } from '../../lib/AppContext';
import { fixedColors, radii } from '../../lib/theme';
import { Mark } from './Mark';

const BACKDROP_COLORS = [fixedColors.accent, '#9D174D', '#5B21B6', '#B45309', '#9F1239'];
const SCRIM_COLORS = ['#00000000', '#000000D9'];
const MARK_STYLE = { position: 'absolute', right: -24, top: 8, opacity: 0.22 };

/** A venue without a photo gets a gradient, picked by its name, with the mark stamped on it. */
export function VenuePhoto({ url, venueName, height, isRounded, hasScrim, children }) {
  const { serverUrl } = useServices();
  const backdropColor = BACKDROP_COLORS[venueName.length % BACKDROP_COLORS.length];
  return (
    <LinearGradient
      colors={[backdropColor, fixedColors.night]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ minHeight: height, overflow: 'hidden', borderRadius: isRounded ? radii.lg : 0 }}
    >
      {url ? (
        <Image
          source={serverUrl + url}
          accessibilityLabel={`Photo of ${venueName}`}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Mark size={Math.min(height, 220)} style={MARK_STYLE} />
      )}
      {hasScrim && <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />}
      {children}
    </LinearGradient>
  );
}
