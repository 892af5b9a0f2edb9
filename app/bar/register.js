import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { RecentSalesButton } from '../../components/bar/RecentSalesButton';
import { RegisterTile } from '../../components/bar/RegisterTile';
import { BasketLines, TipPicker } from '../../components/order/BasketLines';
import { CategoryChips, filterByCategory } from '../../components/order/CategoryChips';
import { ChoiceSheet } from '../../components/order/ChoiceSheet';
import { StationScreen } from '../../components/station/StationScreen';
import { TenderButtons } from '../../components/station/TenderButtons';
import { Button, PriceBar, QueryList, Sheet, Text } from '../../components/ui';
import { countItems } from '../../lib/basket';
import { useRegisterSale } from '../../lib/hooks/useRegisterSale';
import { useMenu } from '../../lib/queries/orders';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';

function SaleEditor({ sale, currency }) {
  if (sale.lines.length === 0) return <Text tone="muted">Tap a tile to start a sale.</Text>;
  return (
    <>
      <BasketLines lines={sale.lines} currency={currency} onChange={sale.setLines} />
      <TipPicker value={sale.tipPercent} onChange={sale.setTipPercent} />
      <Button
        variant="dangerOutlined"
        isCompact
        label="Clear sale"
        disabled={sale.payment.isLocked}
        onPress={sale.clearSale}
      />
    </>
  );
}

export default function RegisterScreen() {
  const { venueId, currency } = useWorkspace();
  const menuQuery = useMenu(venueId);
  const menuItems = menuQuery.data?.filter((item) => !item.boothOnly);
  const sale = useRegisterSale(menuItems);
  const isWideLayout = useIsWideLayout();
  const [category, setCategory] = useState(null);
  const [itemToChoose, setItemToChoose] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = sale.lines.length === 0;

  const totalAndTender = (
    <>
      <PriceBar
        caption={formatCount(countItems(sale.lines), 'item')}
        price={formatMoney(sale.total, currency)}
      >
        {!isWideLayout && (
          <Button
            variant="raised"
            isCompact
            label="Edit or tip"
            disabled={isEmpty}
            onPress={() => setIsEditing(true)}
          />
        )}
      </PriceBar>
      <TenderButtons
        payment={sale.payment}
        total={sale.total}
        disabled={isEmpty}
        onTender={sale.takePayment}
      />
    </>
  );
  return (
    <StationScreen
      title="Register"
      isScrollable={false}
      actions={<RecentSalesButton />}
      toolbar={<CategoryChips menuItems={menuItems} value={category} onChange={setCategory} />}
      footer={!isWideLayout && totalAndTender}
    >
      <View className="flex-1 flex-row">
        <QueryList
          query={menuQuery}
          items={filterByCategory(menuItems, category)}
          columnCount={isWideLayout ? 3 : 2}
          renderItem={(item) => (
            <RegisterTile
              item={item}
              currency={currency}
              quantity={countItems(sale.lines, item.id)}
              onAdd={sale.addLine}
              onChoose={() => setItemToChoose(item)}
            />
          )}
          empty={{
            icon: 'wine',
            title: 'The menu is empty',
            message: 'A manager can add items under Menu.',
          }}
        />
        {isWideLayout && (
          <View className="my-4 mr-4 w-[360px] gap-3 rounded-xl border border-line bg-card p-4">
            <ScrollView tabIndex={0} contentContainerClassName="gap-3">
              <SaleEditor sale={sale} currency={currency} />
            </ScrollView>
            {totalAndTender}
          </View>
        )}
      </View>
      {isEditing && (
        <Sheet
          title="This sale"
          onClose={() => setIsEditing(false)}
          footer={<Button label="Done" onPress={() => setIsEditing(false)} />}
        >
          <SaleEditor sale={sale} currency={currency} />
        </Sheet>
      )}
      {itemToChoose && (
        <ChoiceSheet
          menuItem={itemToChoose}
          currency={currency}
          onChoose={sale.addLine}
          onClose={() => setItemToChoose(null)}
        />
      )}
    </StationScreen>
  );
}
