import { formatItemName, resolveItemOptions } from '../../rules/orders.js';
import { ConflictError, ForbiddenError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { isOfDrinkingAge } from '../events/eventState.js';
import { isAfterLastCall } from './checkIns.js';

function assertOrderable(menuItem, { event, guest, destination, now }) {
  const { name, alcohol } = menuItem;
  if (menuItem.deletedAt)
    throw new ConflictError('item_unavailable', `${name} is no longer on the menu.`);
  if (!menuItem.inStock) throw new ConflictError('item_unavailable', `${name} is out of stock.`);
  if (alcohol && guest && !isOfDrinkingAge(event, guest)) {
    throw new ForbiddenError(
      'under_age',
      `You must be ${event.drinkingAge} or older to order ${name}.`,
    );
  }
  if (alcohol && isAfterLastCall(event, now))
    throw new ConflictError('last_call', `Last call has passed, so ${name} can't be ordered.`);
  if (menuItem.boothOnly && destination !== 'booth')
    throw new ConflictError('booth_only', `${name} is served only at booths.`);
}

/**
 * Checks `[{ menuItemId, qty, options? }]` against the menu and returns the items with their names and
 * current prices. `guest` is left out for a register sale, where staff check the age.
 */
export async function resolveOrderItems(db, requestedItems, circumstances) {
  const menuItems = await db.queryRows(sql`
    select * from menu_items
    where venue_id = ${circumstances.event.venueId}
      and id = any(${requestedItems.map((item) => item.menuItemId)}::uuid[])`);
  return requestedItems.map(({ menuItemId, qty, options }) => {
    const menuItem = menuItems.find(({ id }) => id === menuItemId);
    if (!menuItem)
      throw new ConflictError('item_unavailable', "One of these items isn't on this venue's menu.");
    assertOrderable(menuItem, circumstances);
    const selection = resolveItemOptions(menuItem, options);
    if (!selection)
      throw new ConflictError(
        'item_unavailable',
        `The choices for ${menuItem.name} have changed. Add it again.`,
      );
    return { menuItemId, name: menuItem.name, qty, ...selection };
  });
}

export function toReceiptLines(items) {
  return items.map((item) => ({
    name: formatItemName(item),
    quantity: item.qty,
    unitPrice: item.unitPrice,
  }));
}
