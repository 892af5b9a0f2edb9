import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../lib/theme';
import { AmountRows, Button, Text } from '../ui';

const PLOT_HEIGHT = 120;
const LABEL_HEIGHT = 15;
const LABEL_WIDTH = 46;
const CHARACTER_WIDTH = 6.5;

// The next round number whose half is a whole number too.
function calculateAxisMaximum(values) {
  const half = Math.max(2, ...values) / 2;
  const step = Math.max(1, 10 ** Math.floor(Math.log10(half)) / 2);
  return 2 * step * Math.ceil(half / step);
}

function PlotLabel({ tone = 'muted', children }) {
  return (
    <Text
      variant="tiny"
      tone={tone}
      allowFontScaling={false}
      className="text-center"
      style={{ width: LABEL_WIDTH }}
    >
      {children}
    </Text>
  );
}

/**
 * `bars` is `[{ label, axisLabel?, detail?, value }]`. Every bar fits the width; labels that do not
 * fit are left to the list under "Show values". `formatShort` is for the axis and the tops of bars.
 */
export function BarChart({
  bars,
  tone = 'accent',
  formatValue = String,
  formatShort = formatValue,
}) {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(240);
  const [showsValues, setShowsValues] = useState(false);
  const values = bars.map((bar) => bar.value);
  // Only the highest bar's value cannot run into a neighbour.
  const peakIndex = values.indexOf(Math.max(...values));
  const axisMaximum = calculateAxisMaximum(values);
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  const slotWidth = plotWidth / bars.length;
  const labelInterval = Math.ceil(LABEL_WIDTH / slotWidth);
  const hasLabel = (index) => (bars.length - 1 - index) % labelInterval === 0;
  const hasRoomForValues = bars.every(
    (bar) => formatShort(bar.value).length * CHARACTER_WIDTH <= slotWidth,
  );
  const rows = bars.map((bar) => ({ ...bar, value: formatValue(bar.value) }));

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={rows.map(({ label, value }) => `${label}: ${value}`).join(', ')}
        className="flex-row gap-2 pr-2 pt-4"
      >
        <View
          className="items-end justify-between"
          style={{ height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2 }}
        >
          {ticks.map((tick) => (
            <Text key={tick} variant="tiny" tone="muted" allowFontScaling={false}>
              {formatShort(tick)}
            </Text>
          ))}
        </View>
        <View
          className="flex-1 flex-row"
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          <View className="absolute left-0 right-0 justify-between" style={{ height: PLOT_HEIGHT }}>
            {ticks.map((tick) => (
              <View key={tick} className="h-px bg-strong" />
            ))}
          </View>
          {bars.map(({ label, axisLabel = label, value }, index) => (
            <View key={index} className="flex-1 items-center gap-1">
              <View className="w-full items-center justify-end" style={{ height: PLOT_HEIGHT }}>
                {(hasRoomForValues || index === peakIndex) && value > 0 && (
                  <PlotLabel tone="foreground">{formatShort(value)}</PlotLabel>
                )}
                <View
                  className="w-[70%] max-w-16 rounded-t-[4px]"
                  style={{
                    height: (PLOT_HEIGHT * value) / axisMaximum,
                    backgroundColor: colors[tone],
                  }}
                />
              </View>
              {hasLabel(index) && <PlotLabel>{axisLabel}</PlotLabel>}
            </View>
          ))}
        </View>
      </View>
      <Button
        variant="link"
        isCompact
        className="-my-2"
        label={showsValues ? 'Hide values' : 'Show values'}
        onPress={() => setShowsValues(!showsValues)}
      />
      {showsValues && <AmountRows rows={rows} />}
    </>
  );
}
