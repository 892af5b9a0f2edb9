import { router } from 'expo-router';
import { usePreference } from '../../lib/AppContext';
import { Button } from '../ui';

export function SameAgainButton({ order: { eventId, items, note, destination }, isCompact }) {
  const [, setBasket] = usePreference('basket');
  function repeatOrder() {
    setBasket({ eventId, lines: items, note: note ?? '', destination });
    router.push('/checkout/order');
  }
  return (
    <Button
      variant="outlined"
      isCompact={isCompact}
      icon="repeat"
      label="Same again"
      onPress={repeatOrder}
    />
  );
}
