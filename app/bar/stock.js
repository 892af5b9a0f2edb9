import { useState } from 'react';
import { StockSwitch } from '../../components/bar/StockSwitch';
import { CategoryChips, filterByCategory } from '../../components/order/CategoryChips';
import { StationScreen } from '../../components/station/StationScreen';
import { Card, QueryList } from '../../components/ui';
import { useMenu } from '../../lib/queries/orders';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkspace } from '../../lib/workspaces';

export default function StockScreen() {
  const menuQuery = useMenu(useWorkspace().venueId);
  const [category, setCategory] = useState(null);
  return (
    <StationScreen
      title="Stock"
      isScrollable={false}
      toolbar={<CategoryChips menuItems={menuQuery.data} value={category} onChange={setCategory} />}
    >
      <QueryList
        query={menuQuery}
        items={filterByCategory(menuQuery.data, category)}
        columnCount={useIsWideLayout() ? 3 : 1}
        renderItem={(item) => (
          <Card isPadded={false} className="px-3.5 py-1">
            <StockSwitch item={item} />
          </Card>
        )}
        empty={{
          icon: 'wine',
          title: 'The menu is empty',
          message: 'A manager can add items under Menu.',
        }}
      />
    </StationScreen>
  );
}
