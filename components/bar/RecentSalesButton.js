import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { formatAge, formatOrderItem, joinDetails } from '../../lib/labels';
import { useRegisterSales } from '../../lib/queries/orders';
import { useWorkingEvent } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';
import { MINUTE_MS } from '../../rules/time';
import { EmptyState, IconButton, MenuRow, QueryView, Sheet } from '../ui';

function RecentSalesSheet({ onClose }) {
  const salesQuery = useRegisterSales(useWorkingEvent().id);
  const now = useServerNow(MINUTE_MS);
  function openReceipt(sale) {
    onClose();
    router.push(`/receipt/${sale.paymentId}`);
  }
  return (
    <Sheet title="Recent sales" onClose={onClose}>
      <QueryView query={salesQuery}>
        {(sales) => (
          <View>
            {sales.length === 0 && (
              <EmptyState
                icon="receipt"
                title="No sales yet"
                message="Register sales appear here with their receipts."
              />
            )}
            {sales.map((sale) => (
              <MenuRow
                key={sale.id}
                title={sale.items.map(formatOrderItem).join(', ')}
                subtitle={joinDetails(
                  formatMoney(sale.total, sale.currency),
                  formatAge(now - Date.parse(sale.createdAt)),
                  sale.status === 'refunded' && 'Refunded',
                )}
                onPress={() => openReceipt(sale)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}

export function RecentSalesButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="overlay"
        label="Recent sales"
        icon="receipt-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RecentSalesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
