import { RefundProgress } from '../../components/manage/RefundProgress';
import { Screen, Text } from '../../components/ui';
import { useWorkspace } from '../../lib/workspaces';

export default function RefundsScreen() {
  const { venueId, currency } = useWorkspace();
  return (
    <Screen title="Refunds" subtitle="Money on its way back">
      <RefundProgress venueId={venueId} currency={currency} />
      <Text tone="muted">
        A refund leaves this list once the payment provider accepts it. To refund something, find it
        under Sales.
      </Text>
    </Screen>
  );
}
