import { formatMoney } from '../../rules/money.js';
import { logPriceChange } from '../activity/logPriceChange.js';
import { ForbiddenError, NotFoundError } from '../core/errors.js';
import { getStaffRoom } from '../core/rooms.js';
import { buildAssignments, buildInsertValues, sql } from '../core/sql.js';

export function listMenuItems(db, venueId) {
  return db.queryRows(sql`
    select i.* from menu_items i join venues v on v.id = i.venue_id
    where i.venue_id = ${venueId} and i.deleted_at is null
    order by array_position(v.menu_categories, i.category), i.category, i.name, i.id`);
}

// "beer" joins an existing "Beer" instead of starting a second category.
async function toColumnValues(db, { venueId, itemId = null, fields }) {
  const sibling = await db.queryRow(sql`
    select category from menu_items
    where venue_id = ${venueId} and lower(category) = lower(${fields.category ?? null})
      and id is distinct from ${itemId} and deleted_at is null limit 1`);
  return { ...fields, ...sibling, choices: fields.choices && JSON.stringify(fields.choices) };
}

export async function createMenuItem(db, { venueId, fields }) {
  const values = buildInsertValues({ venueId, ...(await toColumnValues(db, { venueId, fields })) });
  const item = await db.queryRow(sql`insert into menu_items ${values} returning *`);
  db.sendHint(getStaffRoom(venueId, 'bar'), 'menu');
  return item;
}

// Formats an item's prices as "$10.00, Double +$5.00".
function describeItemPrice({ price, choices }, currency) {
  const surcharges = choices
    .flatMap((choice) => choice.options)
    .filter((option) => option.priceDelta > 0)
    .map((option) => `${option.name} +${formatMoney(option.priceDelta, currency)}`);
  return [formatMoney(price, currency), ...surcharges].join(', ');
}

export function updateMenuItem(db, { user, itemId, fields }) {
  const changesMoreThanStock = Object.keys(fields).some((name) => name !== 'inStock');
  if (changesMoreThanStock && !user.roles.includes('manager')) {
    throw new ForbiddenError('forbidden', 'Bar staff can change only whether an item is in stock.');
  }
  return db.runTransaction(async (tx) => {
    const before = await tx.queryRow(sql`
      select i.*, v.currency from menu_items i join venues v on v.id = i.venue_id
      where i.id = ${itemId} and i.deleted_at is null for update of i`);
    if (!before) throw new NotFoundError();
    const values = await toColumnValues(tx, { venueId: user.venueId, itemId, fields });
    const after = await tx.queryRow(
      sql`update menu_items set ${buildAssignments(values)} where id = ${itemId} returning *`,
    );
    await logPriceChange(tx, {
      user,
      itemName: after.name,
      before,
      after,
      describePrice: (item) => describeItemPrice(item, before.currency),
    });
    tx.sendHint(getStaffRoom(user.venueId, 'bar'), 'menu');
    return after;
  });
}

export async function deleteMenuItem({ db, clock }, { venueId, itemId }) {
  await db.execute(sql`update menu_items set deleted_at = ${clock.now()} where id = ${itemId}`);
  db.sendHint(getStaffRoom(venueId, 'bar'), 'menu');
}

export function setCategoryOrder(db, venueId, categories) {
  return db.execute(sql`update venues set menu_categories = ${categories} where id = ${venueId}`);
}
