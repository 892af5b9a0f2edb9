import { View } from 'react-native';
import { createLine } from '../../lib/basket';
import { formatMoney } from '../../rules/money';
import { Card, CountBadge, IconButton, Text } from '../ui';

/** A tap adds the item as it usually comes; the corner button offers its choices. */
export function RegisterTile({ item, currency, quantity, onAdd, onChoose }) {
  const line = createLine(item);
  return (
    <View className="grow">
      <Card
        disabled={!item.inStock}
        onPress={() => onAdd(line)}
        className="min-h-28 grow justify-between"
      >
        <Text variant="button" tone={item.inStock ? 'foreground' : 'muted'}>
          {item.name}
        </Text>
        <Text variant="card" tone={item.inStock ? 'link' : 'muted'} className="min-h-9 pt-4">
          {item.inStock ? formatMoney(line.unitPrice, currency) : 'Out of stock'}
        </Text>
      </Card>
      <View className="pointer-events-none absolute -right-1 -top-1 w-12">
        <CountBadge count={quantity} />
      </View>
      {item.inStock && item.choices.length > 0 && (
        <View className="absolute bottom-1 right-1">
          <IconButton label={`Choices for ${item.name}`} icon="options" onPress={onChoose} />
        </View>
      )}
    </View>
  );
}
