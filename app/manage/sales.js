import { router } from 'expo-router';
import { ReceiptRow } from '../../components/shared/Receipts';
import { QueryList, Screen, SearchBar } from '../../components/ui';
import { useSearchText } from '../../lib/hooks/useSearchText';
import { describeBuyer, joinDetails } from '../../lib/labels';
import { useSales } from '../../lib/queries/sales';
import { useWorkspace } from '../../lib/workspaces';

export default function SalesScreen() {
  const { venueId, venueName } = useWorkspace();
  const { searchText, inputProps } = useSearchText();
  return (
    <Screen
      isWide
      isScrollable={false}
      title="Sales and refunds"
      subtitle={venueName}
      toolbar={<SearchBar label="Name, e-mail, code or receipt" {...inputProps} />}
    >
      <QueryList
        query={useSales(venueId, searchText)}
        renderItem={(sale) => (
          <ReceiptRow
            receipt={sale}
            detail={joinDetails(`#${sale.receiptNumber}`, describeBuyer(sale))}
            onPress={() => router.push(`/manage/sale/${sale.id}`)}
          />
        )}
        empty={{
          icon: 'receipt',
          title: searchText ? 'No sale found' : 'No sales yet',
          message: 'Search by name, whole e-mail address, pass or pickup code, or receipt number.',
        }}
      />
    </Screen>
  );
}
