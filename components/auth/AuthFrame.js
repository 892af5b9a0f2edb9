import { View } from 'react-native';
import { Mark } from '../shared/Mark';
import { BackButton, NightBackdrop, Screen, Text } from '../ui';

export function AuthFrame({ title, subtitle, children }) {
  return (
    <Screen header={false}>
      <View className="-mx-4 -mt-4">
        <NightBackdrop>
          <View className="gap-2 px-6 pb-12 pt-4">
            <BackButton variant="overlay" />
            <View className="my-4 flex-row items-center gap-3">
              <View className="rounded-lg bg-fill p-1.5">
                <Mark size={40} />
              </View>
              <Text variant="display" tone="white">
                Handstamp
              </Text>
            </View>
            <Text role="heading" aria-level={1} variant="title" tone="white">
              {title}
            </Text>
            <Text tone="white">{subtitle}</Text>
          </View>
        </NightBackdrop>
        <View className="-mt-7 gap-4 rounded-t-[28px] bg-page p-6">{children}</View>
      </View>
    </Screen>
  );
}
