import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { usePreference } from '../../lib/AppContext';
import {
  calculateSubtotal,
  changeQuantity,
  countItems,
  createLine,
  repriceLines,
} from '../../lib/basket';
import { formatOrderItem, joinDetails } from '../../lib/labels';
import { EMPTY_BASKET } from '../../lib/preferences';
import { useGuestMenu, useOwnOrders } from '../../lib/queries/orders';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';
import {
  Badge,
  Button,
  Card,
  IconButton,
  PriceBar,
  QueryList,
  Row,
  Screen,
  Section,
  Stepper,
  Text,
} from '../ui';
import { BarStatusNotices } from './BarStatusNotices';
import { CategoryChips, filterByCategory } from './CategoryChips';
import { ChoiceSheet } from './ChoiceSheet';
import { CreditMeter } from './CreditMeter';
import { OpenOrderCards } from './OpenOrderCards';
import { SameAgainButton } from './SameAgainButton';

function QuantityControl({ item, quantity, isAfterLastCall, onAdd, onRemove }) {
  const isAvailable = item.inStock && !(item.alcohol && isAfterLastCall);
  if (quantity > 0) {
    return (
      <Stepper
        label={item.name}
        value={quantity}
        minimum={0}
        maximum={isAvailable ? Infinity : 0}
        onChange={(value) => (value > quantity ? onAdd() : onRemove())}
      />
    );
  }
  if (isAvailable)
    return <IconButton variant="outlined" label={`Add ${item.name}`} icon="add" onPress={onAdd} />;
  return (
    <Badge
      tone="muted"
      icon="close-circle"
      label={item.inStock ? 'After last call' : 'Out of stock'}
    />
  );
}

function MenuItemCard({ item, currency, startsCategory, children }) {
  const details = joinDetails(item.description, item.boothOnly && 'Booths only');
  const card = (
    <Card className="flex-row items-center">
      <View className="flex-1 gap-0.5">
        <Row title={item.name} subtitle={details} />
        <Text variant="card" tone="link">
          {formatMoney(createLine(item).unitPrice, currency)}
        </Text>
      </View>
      {children}
    </Card>
  );
  return startsCategory ? <Section title={item.category}>{card}</Section> : card;
}

export function OrderMenu({ checkIn, children }) {
  const { event, booking } = checkIn;
  const { currency } = event;
  const menuQuery = useGuestMenu(event.id, booking !== null);
  const lastOrder = useOwnOrders().data?.find((order) => order.eventId === event.id);
  const [savedBasket, setBasket] = usePreference('basket');
  const [category, setCategory] = useState(null);
  const [itemToChoose, setItemToChoose] = useState(null);
  const basket =
    savedBasket.eventId === event.id ? savedBasket : { ...EMPTY_BASKET, eventId: event.id };
  const lines = repriceLines(basket.lines, menuQuery.data ?? []);
  const changeLine = (line, difference) =>
    setBasket({ ...basket, lines: changeQuantity(lines, line, difference) });

  const header = (
    <>
      {children}
      <OpenOrderCards />
      <BarStatusNotices status={checkIn} />
      {booking && <CreditMeter booking={booking} currency={currency} />}
      {lastOrder && (
        <Card>
          <Row title="Your last round" subtitle={lastOrder.items.map(formatOrderItem).join(', ')}>
            <SameAgainButton order={lastOrder} isCompact />
          </Row>
        </Card>
      )}
    </>
  );
  const footer = lines.length > 0 && (
    <PriceBar
      caption={formatCount(countItems(lines), 'item')}
      price={formatMoney(calculateSubtotal(lines), currency)}
    >
      <Button label="Checkout" onPress={() => router.push('/checkout/order')} />
    </PriceBar>
  );
  return (
    <Screen
      isTab
      isScrollable={false}
      title="Order"
      subtitle={joinDetails(event.venueName, booking?.tableLabel ?? 'Bar pickup')}
      toolbar={<CategoryChips menuItems={menuQuery.data} value={category} onChange={setCategory} />}
      footer={footer}
    >
      <QueryList
        query={menuQuery}
        items={filterByCategory(menuQuery.data, category)}
        header={header}
        renderItem={(item) => (
          <MenuItemCard
            item={item}
            currency={currency}
            startsCategory={
              menuQuery.data.find((first) => first.category === item.category) === item
            }
          >
            <QuantityControl
              item={item}
              quantity={countItems(lines, item.id)}
              isAfterLastCall={checkIn.isAfterLastCall}
              onAdd={() =>
                item.choices.length > 0 ? setItemToChoose(item) : changeLine(createLine(item), 1)
              }
              onRemove={() =>
                changeLine(
                  lines.findLast((line) => line.menuItemId === item.id),
                  -1,
                )
              }
            />
          </MenuItemCard>
        )}
        empty={{
          icon: 'wine',
          title: 'Nothing to order here',
          message: 'Ask at the bar for what they have tonight.',
        }}
      />
      {itemToChoose && (
        <ChoiceSheet
          menuItem={itemToChoose}
          currency={currency}
          onChoose={(line) => changeLine(line, 1)}
          onClose={() => setItemToChoose(null)}
        />
      )}
    </Screen>
  );
}
