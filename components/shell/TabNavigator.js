import { Tabs } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';
import { Column, CountBadge, Icon, Text } from '../ui';
import { createPressProps } from '../ui/keyboardPress';
import { useIsCoolingDown } from '../ui/pressCooldown';

function TabBar({ tabs, state, navigation, insets }) {
  const currentName = state.routes[state.index].name;
  // A sheet's button covers the tab bar, which would get the second tap of a double tap.
  const isCoolingDown = useIsCoolingDown(true);
  return (
    <View
      className="border-t border-line bg-card"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <Column>
        <View role="tablist" className="flex-row">
          {tabs.map(({ name, title, icon, count = 0 }) => {
            const isSelected = name === currentName;
            return (
              <Pressable
                key={name}
                role="tab"
                aria-label={count > 0 ? `${count} ${title}` : title}
                aria-selected={isSelected}
                disabled={isCoolingDown}
                {...createPressProps(() => navigation.navigate(name))}
                className="min-h-16 flex-1 items-center justify-center gap-1 active:opacity-70"
              >
                <View className="px-4 pt-1.5">
                  <Icon
                    name={isSelected ? icon : `${icon}-outline`}
                    size={22}
                    tone={isSelected ? 'accent' : 'muted'}
                  />
                  <CountBadge count={count} />
                </View>
                <Text
                  variant="tiny"
                  tone={isSelected ? 'link' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {title}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </Column>
    </View>
  );
}

/** `tabs` is `[{ name, title, icon, count? }]`. */
export function TabNavigator({ tabs }) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
