import { View } from 'react-native';
import { Card, ProgressBar, Text } from '../ui';

const RANK_TONES = ['accent', 'blue', 'green', 'violet', 'amber'];

export function ChartCard({ title, caption, isEmpty, children }) {
  return (
    <Card role="group" aria-label={title} className="grow">
      <View>
        <Text role="heading" aria-level={2} variant="button">
          {title}
        </Text>
        <Text variant="meta" tone="muted">
          {isEmpty ? 'Nothing in this period.' : caption}
        </Text>
      </View>
      {!isEmpty && children}
    </Card>
  );
}

/** `rows` is `[{ label, value, valueText }]`, largest first. Each track is its share of the total. */
export function RankedTracks({ rows }) {
  const total = rows.reduce((sum, row) => sum + row.value, 0);
  return rows.map(({ label, value, valueText }, index) => (
    <View key={index} className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <Text variant="meta" tone="muted">
          {valueText}
        </Text>
      </View>
      <ProgressBar
        label={label}
        tone={RANK_TONES[index % RANK_TONES.length]}
        value={value}
        maximum={total}
      />
    </View>
  ));
}
