import { getKindLabel, joinDetails } from '../../lib/labels';
import { useIsWideLayout } from '../../lib/theme';
import { formatMoney, formatShortMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';
import { formatDate } from '../../rules/time';
import { Grid, StatTile } from '../ui';
import { BarChart } from './BarChart';
import { ChartCard, RankedTracks } from './Charts';

function toNightBar(night, value) {
  const label = formatDate(night);
  return { label, axisLabel: label.slice('Mon '.length), value };
}

function toLossBar({ hour, leftCount, noShowCount, waitMinutes }) {
  const wait = waitMinutes === null ? '' : `${waitMinutes} min`;
  return {
    label: hour,
    axisLabel: `${hour}\n${wait}`,
    detail: joinDetails(
      `${leftCount} left`,
      formatCount(noShowCount, 'no-show'),
      wait && `${wait} wait`,
    ),
    value: leftCount + noShowCount,
  };
}

export function AnalyticsCharts({
  analytics: { currency, totals, nights, entriesPerHour, passMix, promoterSales, lineLosses },
}) {
  const isWideLayout = useIsWideLayout();
  const formatAmount = (amount) => formatMoney(amount, currency);
  const formatShortAmount = (amount) => formatShortMoney(amount, currency);
  const nightsWithOrders = nights.filter((night) => night.orderCount > 0);
  const sumLosses = (fieldName) => lineLosses.reduce((sum, hour) => sum + hour[fieldName], 0);
  return (
    <>
      <Grid columnCount={isWideLayout ? 4 : 2}>
        <StatTile icon="cash" tone="green" label="Revenue" value={formatAmount(totals.revenue)} />
        <StatTile icon="enter" tone="blue" label="Entries" value={totals.entryCount} />
        <StatTile icon="ticket" tone="violet" label="Passes sold" value={totals.passCount} />
        <StatTile
          icon="wine"
          tone="amber"
          label="Average order"
          value={totals.orderCount > 0 ? formatAmount(totals.averageOrderValue) : '–'}
        />
      </Grid>
      <Grid columnCount={isWideLayout ? 2 : 1}>
        <ChartCard
          title="Revenue per night"
          caption="Sales with fees, less refunds, without tips"
          isEmpty={nights.length === 0}
        >
          <BarChart
            bars={nights.map(({ night, revenue }) => toNightBar(night, revenue))}
            formatValue={formatAmount}
            formatShort={formatShortAmount}
          />
        </ChartCard>
        <ChartCard
          title="Entries per hour"
          caption="People admitted, in venue time"
          isEmpty={entriesPerHour.length === 0}
        >
          <BarChart
            tone="blue"
            bars={entriesPerHour.map(({ hour, entryCount }) => ({
              label: hour,
              value: entryCount,
            }))}
          />
        </ChartCard>
        <ChartCard
          title="Pass mix"
          caption="Passes sold in the app, without refunds"
          isEmpty={passMix.length === 0}
        >
          <RankedTracks
            rows={passMix.map(({ kind, passCount, sales }) => ({
              label: getKindLabel(kind),
              value: passCount,
              valueText: joinDetails(
                `${passCount} sold`,
                `${Math.round((100 * passCount) / totals.passCount)}%`,
                formatAmount(sales),
              ),
            }))}
          />
        </ChartCard>
        <ChartCard
          title="Promoter sales"
          caption="Passes sold with each promoter's code"
          isEmpty={promoterSales.length === 0}
        >
          <RankedTracks
            rows={promoterSales.map(({ name, sold, sales, earned }) => ({
              label: name,
              value: sales,
              valueText: joinDetails(
                `${sold} sold`,
                formatAmount(sales),
                `${formatAmount(earned)} commission`,
              ),
            }))}
          />
        </ChartCard>
        <ChartCard
          title="Average order value"
          caption="Phone and register orders, without tips"
          isEmpty={nightsWithOrders.length === 0}
        >
          <BarChart
            tone="amber"
            bars={nightsWithOrders.map(({ night, averageOrderValue }) =>
              toNightBar(night, averageOrderValue),
            )}
            formatValue={formatAmount}
            formatShort={formatShortAmount}
          />
        </ChartCard>
        <ChartCard
          title="What the line cost"
          caption={`Parties lost, over that hour's average wait. Left: ${sumLosses('leftCount')}. No-shows: ${sumLosses('noShowCount')}.`}
          isEmpty={lineLosses.length === 0}
        >
          <BarChart tone="red" bars={lineLosses.map(toLossBar)} />
        </ChartCard>
      </Grid>
    </>
  );
}
