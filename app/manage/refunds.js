import { RefundProgress } from '../../components/manage/RefundProgress';
import { Screen, Text } from '../../components/ui';

export default function RefundsScreen() {
  return (
    <Screen title="Refunds" subtitle="Money on its way back">
      <RefundProgress />
      <Text tone="muted">
        A refund leaves this list once the payment provider accepts it. To refund something, find it
        under Sales.
      </Text>
    </Screen>
  );
}
