import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { getTintStyle, GRADIENTS, radii, useTheme } from '../../lib/theme';
import { IconTile } from './Icon';
import { Text } from './Text';

/** `figures` is `[{ label, value, tone? }]`, shown side by side. */
export function FigureRow({ figures }) {
  return (
    <View className="flex-row">
      {figures.map(({ label, value, tone }, index) => (
        <View
          key={label}
          className={`flex-1 items-center px-1 ${index > 0 ? 'border-l border-strong' : ''}`}
        >
          <Text variant="button" tone={tone} className="text-center">
            {value}
          </Text>
          <Text variant="meta" tone="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function StatTile({ icon, tone, value, label }) {
  return (
    <View className="grow gap-1 rounded-xl border border-line p-3.5" style={getTintStyle(tone)}>
      <IconTile name={icon} tone={tone} size={36} />
      <Text variant={String(value).length > 10 ? 'button' : 'section'} tone={tone} className="mt-1">
        {value}
      </Text>
      <Text variant="meta" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export function BalanceCard({ label, value, valueVariant = 'figure', caption }) {
  return (
    <LinearGradient
      colors={GRADIENTS.accent}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii['2xl'] }}
    >
      <View className="items-center gap-2 p-6" aria-live="polite">
        <Text variant="eyebrow" tone="white" className="text-center">
          {label}
        </Text>
        <Text
          variant={String(value).length > 10 ? 'hero' : valueVariant}
          tone="white"
          className="text-center"
        >
          {value}
        </Text>
        {Boolean(caption) && (
          <Text tone="white" className="text-center">
            {caption}
          </Text>
        )}
      </View>
    </LinearGradient>
  );
}

export function ProgressBar({ label, value, maximum, tone = 'accent' }) {
  const { colors } = useTheme();
  const percent = maximum > 0 ? Math.round(100 * Math.min(1, Math.max(0, value / maximum))) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="h-1.5 overflow-hidden rounded-full bg-muted/25"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
