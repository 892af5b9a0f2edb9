import { Pressable, useWindowDimensions, View } from 'react-native';
import { getTintStyle } from '../../lib/theme';
import { Icon, IconTile } from './Icon';
import { createPressProps } from './keyboardPress';
import { Text } from './Text';

function NumberTile({ number, tone }) {
  return (
    <View
      className="min-h-10 min-w-10 items-center justify-center rounded-md px-1"
      style={getTintStyle(tone)}
    >
      <Text variant="card">{number}</Text>
    </View>
  );
}

/** An icon or number tile, a title over a subtitle, then `children` at the end. */
export function Row({ icon, number, tone = 'accent', title, subtitle, children }) {
  // On a narrow phone the text needs the icon's room more.
  const showsIcon = useWindowDimensions().width >= 360 || !children;
  return (
    <View className="flex-row items-center gap-3">
      {icon && showsIcon && <IconTile name={icon} tone={tone} />}
      {number !== undefined && <NumberTile number={number} tone={tone} />}
      <View className="flex-1">
        <Text variant="card">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="meta" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function MenuRow({ onPress, children, ...rowProps }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 border-b border-line py-2.5 active:opacity-70"
    >
      <View className="flex-1">
        <Row {...rowProps}>{children}</Row>
      </View>
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Pressable>
  );
}

export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      {...createPressProps(() => onChange(!value))}
      className="min-h-14 justify-center active:opacity-70"
    >
      <Row title={label} subtitle={hint}>
        <View
          className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-fill' : 'items-start bg-muted/60'}`}
        >
          <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
            {value && <Icon name="checkmark" tone="fill" size={15} />}
          </View>
        </View>
      </Row>
    </Pressable>
  );
}

export function IconLine({ icon, tone = 'muted', children }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} tone={tone === 'muted' ? 'accent' : tone} size={15} />
      <Text tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}

/** `rows` is `[{ label, detail?, value, isTotal? }]`. */
export function AmountRows({ rows }) {
  return (
    <View className="gap-2">
      {rows.map(({ label, detail, value, isTotal }, index) => (
        <View
          key={index}
          className={`flex-row justify-between gap-4 ${isTotal ? 'border-t border-strong pt-2' : ''}`}
        >
          <View className="flex-1">
            <Text variant={isTotal ? 'card' : 'body'}>{label}</Text>
            {Boolean(detail) && (
              <Text variant="meta" tone="muted">
                {detail}
              </Text>
            )}
          </View>
          <Text variant={isTotal ? 'card' : 'body'}>{value}</Text>
        </View>
      ))}
    </View>
  );
}
