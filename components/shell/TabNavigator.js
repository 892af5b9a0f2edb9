import { Tabs } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';
import { Column, CountBadge, Icon, Text } from '../ui';

function TabBar({ tabs, state, navigation, insets }) {
  const currentName = state.routes[state.index].name;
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
                onPress={() => navigation.navigate(name)}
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
