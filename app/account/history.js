import { router } from 'expo-router';
import { ReceiptRow } from '../../components/shared/Receipts';
import { SignInGate } from '../../components/shell/SignInGate';
import { QueryList, Screen } from '../../components/ui';
import { useOwnReceipts } from '../../lib/queries/sales';

export default function OrderHistoryScreen() {
  const receiptsQuery = useOwnReceipts();
  return (
    <SignInGate title="Order history">
      <Screen title="Order history" isScrollable={false}>
        <QueryList
          query={receiptsQuery}
          renderItem={(receipt) => (
            <ReceiptRow
              receipt={receipt}
              detail={receipt.venueName}
              onPress={() => router.push(`/receipt/${receipt.id}`)}
            />
          )}
          empty={{
            icon: 'receipt',
            title: 'Nothing bought yet',
            message: 'Every pass, table and order appears here with its receipt.',
          }}
        />
      </Screen>
    </SignInGate>
  );
}
