import { router } from 'expo-router';
import { View } from 'react-native';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { joinDetails } from '../../lib/labels';
import { useRefundProgress } from '../../lib/queries/sales';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';
import { Button, Card, MenuRow, Notice, ProgressBar, QueryView, Row } from '../ui';

/** One event's refunds or, without `eventId`, all that are still on their way. */
export function RefundProgress({ venueId, currency, eventId }) {
  const retry = useAction(() => api.sales.retryRefunds(venueId), {
    successMessage: 'Retrying now',
  });
  return (
    <QueryView query={useRefundProgress(venueId, eventId)}>
      {({ refundCount, refundAmount, pendingCount, stuckCount, stuckRefunds }) => {
        if (refundCount === 0) return <Notice tone="green">No refunds are outstanding.</Notice>;
        const tone = pendingCount === 0 ? 'green' : 'amber';
        const sentCount = refundCount - pendingCount;
        return (
          <Card stripeTone={tone}>
            <Row
              icon="arrow-undo"
              tone={tone}
              title={`${sentCount} of ${formatCount(refundCount, 'refund')} sent`}
              subtitle={joinDetails(
                `${formatMoney(refundAmount, currency)} in all`,
                stuckCount > 0 && `${stuckCount} stuck, retried automatically`,
              )}
            />
            <ProgressBar label="Refunds sent" tone={tone} value={sentCount} maximum={refundCount} />
            {stuckCount > 0 && (
              <View>
                <Button
                  isCompact
                  icon="refresh"
                  label="Retry now"
                  isBusy={retry.isPending}
                  onPress={retry.run}
                />
                {stuckRefunds.map(({ id, paymentId, receiptNumber, amount, lastError }) => (
                  <MenuRow
                    key={id}
                    title={`${formatMoney(amount, currency)} on receipt ${receiptNumber}`}
                    subtitle={lastError}
                    onPress={() => router.push(`/manage/sale/${paymentId}`)}
                  />
                ))}
              </View>
            )}
          </Card>
        );
      }}
    </QueryView>
  );
}
