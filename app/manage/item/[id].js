import { useLocalSearchParams } from 'expo-router';
import { MenuItemForm } from '../../../components/manage/MenuItemForm';
import { QueryScreen } from '../../../components/ui';
import { listCategories } from '../../../lib/basket';
import { useMenu } from '../../../lib/queries/orders';
import { useWorkspace } from '../../../lib/workspaces';

/** The id "new" matches no item, which gives an empty form. */
export default function MenuItemScreen() {
  const { id } = useLocalSearchParams();
  return (
    <QueryScreen title="Menu item" query={useMenu(useWorkspace().venueId)} needsFreshData>
      {(menuItems) => (
        <MenuItemForm
          item={menuItems.find((item) => item.id === id)}
          categories={listCategories(menuItems)}
        />
      )}
    </QueryScreen>
  );
}
