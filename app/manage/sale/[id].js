import { router, useLocalSearchParams } from 'expo-router';
import { SaleGoods } from '../../../components/manage/SaleGoods';
import { ReceiptCard } from '../../../components/shared/Receipts';
import { IconButton, QueryView, Screen } from '../../../components/ui';
import { describeBuyer } from '../../../lib/labels';
import { useSale } from '../../../lib/queries/sales';

export default function SaleScreen() {
  const { id } = useLocalSearchParams();
  const saleQuery = useSale(id);
  return (
    <Screen
      title="Sale"
      subtitle={saleQuery.data && describeBuyer(saleQuery.data)}
      actions={
        <IconButton
          label="Print or share the receipt"
          icon="print-outline"
          onPress={() => router.push(`/receipt/${id}`)}
        />
      }
    >
      <QueryView query={saleQuery}>
        {(sale) => (
          <>
            <ReceiptCard receipt={sale} />
            <SaleGoods sale={sale} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
