import { Children } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

/** `action` is `{ label, onPress }`, shown as a link beside the title. */
export function Section({ title, action, children }) {
  return (
    <View className="gap-3">
      <View className={`flex-row items-center justify-between ${action ? '-mb-2' : 'mt-2'}`}>
        <Text role="heading" aria-level={2} variant="eyebrow" tone="muted" className="shrink">
          {title}
        </Text>
        {action && <Button variant="link" isCompact className="-mr-4" {...action} />}
      </View>
      {children}
    </View>
  );
}

export function Grid({ columnCount, children }) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children).map((child) => (
        // Rounded down, so that the columns never add up to more than the row.
        <View
          key={child.key}
          className="p-1.5"
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

/** Buttons side by side, which wrap when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((child) => (
        <View key={child.key} className="min-w-[30%] max-w-full grow">
          {child}
        </View>
      ))}
    </View>
  );
}
