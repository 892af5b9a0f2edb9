import { MAX_ITEM_QUANTITY, resolveItemOptions } from '../rules/orders';

// A basket is a list of lines: `{ menuItemId, name, options, unitPrice, qty }`.

export function getLineKey({ menuItemId, options }) {
  return JSON.stringify([menuItemId, options]);
}

export function createLine(menuItem, optionNames) {
  return {
    menuItemId: menuItem.id,
    name: menuItem.name,
    qty: 1,
    ...resolveItemOptions(menuItem, optionNames),
  };
}

/** Adds `difference` to the quantity of the matching line. A line that reaches 0 is removed. */
export function changeQuantity(lines, line, difference) {
  const isMatch = (candidate) => getLineKey(candidate) === getLineKey(line);
  const allLines = lines.some(isMatch) ? lines : [...lines, { ...line, qty: 0 }];
  return allLines
    .map((candidate) =>
      isMatch(candidate)
        ? { ...candidate, qty: Math.min(MAX_ITEM_QUANTITY, candidate.qty + difference) }
        : candidate,
    )
    .filter((candidate) => candidate.qty > 0);
}

/** Gives each line the menu's current price. A line that has left the menu keeps its last one. */
export function repriceLines(lines, menuItems) {
  return lines.map((line) => {
    const menuItem = menuItems.find((item) => item.id === line.menuItemId);
    return { ...line, ...(menuItem && resolveItemOptions(menuItem, line.options)) };
  });
}

export function calculateSubtotal(lines) {
  return lines.reduce((sum, line) => sum + line.qty * line.unitPrice, 0);
}

/** Counts all items, or those of one menu item. */
export function countItems(lines, menuItemId) {
  return lines
    .filter((line) => !menuItemId || line.menuItemId === menuItemId)
    .reduce((sum, line) => sum + line.qty, 0);
}

export function listCategories(menuItems) {
  return [...new Set(menuItems.map((item) => item.category))];
}

/** What is left of a guest's basket once `order` has been paid. */
export function removeOrderedItems(basket, order) {
  const lines = order.items.reduce(
    (remainingLines, item) => changeQuantity(remainingLines, item, -item.qty),
    basket.lines,
  );
  return { ...basket, lines, note: '' };
}
