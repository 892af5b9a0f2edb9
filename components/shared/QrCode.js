import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const MAX_SIZE = 240;
// The four modules of white that a reader needs round a code of 33 modules or more.
const QUIET_ZONE_RATIO = 4 / 33;

/** Black on white in both themes, because readers fail on an inverted code. */
export function QrCode({ value, label }) {
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(MAX_SIZE, 0.6 * width, 0.34 * height));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-lg bg-white"
      style={{ padding: Math.ceil(size * QUIET_ZONE_RATIO) }}
    >
      <QRCode value={value} size={size} />
    </View>
  );
}
