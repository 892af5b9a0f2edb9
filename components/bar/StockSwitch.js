import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { joinDetails } from '../../lib/labels';
import { SwitchRow } from '../ui';

export function StockSwitch({ item, detail }) {
  const setInStock = useAction((inStock) => api.menu.update(item.id, { inStock }));
  return (
    <SwitchRow
      label={item.name}
      hint={joinDetails(detail, item.inStock ? 'In stock' : 'Out of stock')}
      value={item.inStock}
      onChange={setInStock.run}
    />
  );
}
