import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';

const ANIMATIONS = { fade: FadeIn.duration(200), zoom: ZoomIn.duration(180) };

/** Animates `children` in when it mounts. `effect` is fade or zoom. */
export function ReanimatedEntrance({ effect, style, children }) {
  return (
    <Animated.View entering={ANIMATIONS[effect]} style={style}>
      {children}
    </Animated.View>
  );
}
