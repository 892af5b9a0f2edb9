import { listCategories } from '../../lib/basket';
import { Chips } from '../ui';

/** A `category` of null means all. */
export function filterByCategory(menuItems, category) {
  return menuItems?.filter((item) => category === null || item.category === category);
}

export function CategoryChips({ menuItems = [], value, onChange }) {
  const options = [
    { value: null, label: 'All' },
    ...listCategories(menuItems).map((label) => ({ value: label, label })),
  ];
  return (
    <Chips isScrollable label="Category" options={options} value={value} onChange={onChange} />
  );
}
