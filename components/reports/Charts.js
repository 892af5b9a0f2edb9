import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { Card, ProgressBar, Text } from '../ui';

const PLOT_HEIGHT = 120;
const VALUE_LABEL_HEIGHT = 20;
const RANK_TONES = ['accent', 'blue', 'green', 'violet', 'amber'];

// The next round number whose half is a whole number too.
function calculateAxisMaximum(values) {
  const maximum = Math.max(2, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(maximum));
  return 2 * magnitude * Math.ceil(maximum / (2 * magnitude));
}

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

/** `bars` is `[{ label, value, detail? }]`. A long series scrolls, and starts at its end if `showsLatest`. */
export function BarChart({ bars, tone = 'accent', formatValue = String, showsLatest }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const axisMaximum = calculateAxisMaximum(bars.map((bar) => bar.value));
  const slotWidth = 8 + 7 * Math.max(5, ...bars.map((bar) => formatValue(bar.value).length));
  return (
    <View className="flex-row">
      <View
        className="items-end justify-between border-r border-strong pr-1.5"
        style={{ height: PLOT_HEIGHT + 15, marginTop: VALUE_LABEL_HEIGHT - 8 }}
      >
        {[axisMaximum, axisMaximum / 2, 0].map((tick) => (
          <Text key={tick} variant="tiny" tone="muted" allowFontScaling={false}>
            {formatValue(tick)}
          </Text>
        ))}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        contentContainerClassName="grow"
        onContentSizeChange={() =>
          showsLatest && scrollRef.current.scrollToEnd({ animated: false })
        }
      >
        {bars.map(({ label, value, detail }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={[label, formatValue(value), detail].filter(Boolean).join(', ')}
            className="grow"
            style={{ width: slotWidth }}
          >
            <View
              className="items-center justify-end border-b border-strong"
              style={{ height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT }}
            >
              <Text variant="tiny" allowFontScaling={false}>
                {formatValue(value)}
              </Text>
              <View
                className="w-[70%] max-w-16 rounded-t-[4px]"
                style={{
                  height: Math.max(0, (PLOT_HEIGHT * value) / axisMaximum),
                  backgroundColor: colors[tone],
                }}
              />
            </View>
            <Text variant="tiny" tone="muted" allowFontScaling={false} className="py-1 text-center">
              {detail ? `${label}\n${detail}` : label}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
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
