import { useEffect, useState } from 'react';
import { Animated, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

const FRAME_STYLE = { width: '100%', maxWidth: 600, maxHeight: '88%' };

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(160));
  useEffect(() => {
    Animated.spring(offset, {
      toValue: 0,
      speed: 30,
      overshootClamping: true,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset]);

  return (
    <Overlay label={title} justifyContent="flex-end" onClose={onClose}>
      <Animated.View style={[FRAME_STYLE, { transform: [{ translateY: offset }] }]}>
        <View
          className="shrink rounded-t-2xl border-t border-strong bg-page"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="mt-2 h-1 w-9 self-center rounded-full bg-strong" />
          <View className="flex-row items-center gap-3 border-b border-line px-5 pb-2">
            <Text
              role="heading"
              aria-level={2}
              variant="section"
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="shrink grow-0">
            <View className="gap-4 p-5">{children}</View>
          </ScrollView>
          {footer && <View className="gap-2 border-t border-line px-5 py-3">{footer}</View>}
        </View>
      </Animated.View>
    </Overlay>
  );
}
