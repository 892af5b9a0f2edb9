import { Pressable, View } from 'react-native';
import { useTheme } from '../../lib/theme';

/** `stripeTone` adds a status stripe. With `onPress` the card is a button, and must not contain one. */
export function Card({ stripeTone, onPress, isPadded = true, className = '', children, ...props }) {
  const { colors } = useTheme();
  const classes = `overflow-hidden rounded-lg border border-line bg-card ${isPadded ? 'gap-3 p-3.5' : ''} ${className}`;
  const content = (
    <>
      {stripeTone && (
        <View
          className="absolute bottom-0 left-0 top-0 w-1"
          style={{ backgroundColor: colors[stripeTone] }}
        />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${classes} active:opacity-70`}
      {...props}
    >
      {content}
    </Pressable>
  ) : (
    <View className={classes} {...props}>
      {content}
    </View>
  );
}
