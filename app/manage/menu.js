import { router } from 'expo-router';
import { View } from 'react-native';
import { StockSwitch } from '../../components/bar/StockSwitch';
import {
  Button,
  Card,
  EmptyState,
  Grid,
  IconButton,
  QueryView,
  Screen,
  Section,
} from '../../components/ui';
import { api } from '../../lib/api';
import { listCategories } from '../../lib/basket';
import { useAction } from '../../lib/hooks/useAction';
import { useMenu } from '../../lib/queries/orders';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';

function MenuCategories({ menuItems }) {
  const { venueId, currency } = useWorkspace();
  const isWideLayout = useIsWideLayout();
  const categories = listCategories(menuItems);
  const moveUp = useAction((index) =>
    api.menu.orderCategories(venueId, [
      ...categories.slice(0, index - 1),
      categories[index],
      categories[index - 1],
      ...categories.slice(index + 1),
    ]),
  );

  if (menuItems.length === 0)
    return (
      <EmptyState
        icon="wine"
        title="The menu is empty"
        message="Add items for phone orders and the register."
      />
    );
  return categories.map((category, index) => (
    <Section
      key={category}
      title={category}
      action={
        index > 0 && {
          icon: 'arrow-up',
          label: 'Move up',
          'aria-label': `Move up: ${category}`,
          onPress: () => moveUp.run(index),
        }
      }
    >
      <Grid columnCount={isWideLayout ? 2 : 1}>
        {menuItems
          .filter((item) => item.category === category)
          .map((item) => (
            <Card
              key={item.id}
              isPadded={false}
              className="flex-row items-center gap-3 px-3.5 py-1"
            >
              <View className="flex-1">
                <StockSwitch item={item} detail={formatMoney(item.price, currency)} />
              </View>
              <IconButton
                label={`Edit ${item.name}`}
                icon="create-outline"
                onPress={() => router.push(`/manage/item/${item.id}`)}
              />
            </Card>
          ))}
      </Grid>
    </Section>
  ));
}

export default function MenuScreen() {
  const { venueId, venueName } = useWorkspace();
  return (
    <Screen
      isWide
      title="Menu"
      subtitle={venueName}
      footer={
        <Button icon="add" label="New item" onPress={() => router.push('/manage/item/new')} />
      }
    >
      <QueryView query={useMenu(venueId)}>
        {(menuItems) => <MenuCategories menuItems={menuItems} />}
      </QueryView>
    </Screen>
  );
}
