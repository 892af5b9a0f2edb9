import { formatMoney } from '../../rules/money.js';
import { PASS_KINDS } from '../../rules/passKinds.js';
import { calculateGuestPrice, PRICE_STEP } from '../../rules/pricing.js';
import { logPriceChange } from '../activity/logPriceChange.js';
import { ConflictError, NotFoundError, ValidationError } from '../core/errors.js';
import { buildAssignments, buildInsertValues, sql } from '../core/sql.js';
import { assertEventEditable, loadEvent } from '../events/eventState.js';

export function toPassTypeReply(passType, event) {
  return { ...passType, price: calculateGuestPrice(passType, event), currency: event.currency };
}

function assertValidMaxPrice({ basePrice, maxPrice = null }, currency) {
  if (maxPrice === null) return;
  if (maxPrice < basePrice) {
    throw new ValidationError({ maxPrice: "The top price can't be below the base price." });
  }
  if (maxPrice % PRICE_STEP !== 0) {
    throw new ValidationError({
      maxPrice: `The top price must be a multiple of ${formatMoney(PRICE_STEP, currency)}.`,
    });
  }
}

// Only VIP passes have a configurable number of comps.
function resolveCompDrinks({ kind, compDrinks = 0 }) {
  if (kind === 'vip') return compDrinks;
  return kind === 'girls_night' ? 1 : 0;
}

export async function createPassType({ db, clock }, { eventId, fields }) {
  const event = await loadEvent(db, eventId);
  assertEventEditable(event, clock.now());
  assertValidMaxPrice(fields, event.currency);
  const values = buildInsertValues({
    venueId: event.venueId,
    eventId,
    dynamic: false,
    ...fields,
    compDrinks: resolveCompDrinks(fields),
  });
  return toPassTypeReply(
    await db.queryRow(sql`insert into pass_types ${values} returning *`),
    event,
  );
}

function describePassPrice({ basePrice, dynamic, maxPrice }, currency) {
  if (!dynamic) return formatMoney(basePrice, currency);
  const cap = maxPrice === null ? '' : ` up to ${formatMoney(maxPrice, currency)}`;
  return `${formatMoney(basePrice, currency)} (dynamic${cap})`;
}

export function updatePassType({ db }, { user, passTypeId, fields }) {
  return db.runTransaction(async (tx) => {
    const before = await tx.queryRow(
      sql`select * from pass_types where id = ${passTypeId} for no key update`,
    );
    if (!before) throw new NotFoundError();
    const event = await loadEvent(tx, before.eventId);
    assertEventEditable(event, tx.now);
    const changes = { ...fields, compDrinks: resolveCompDrinks({ ...before, ...fields }) };
    const after = { ...before, ...changes };
    assertValidMaxPrice(after, event.currency);
    if (after.stock < after.sold) {
      throw new ValidationError({ stock: `Stock can't go below the ${after.sold} already sold.` });
    }
    await tx.execute(
      sql`update pass_types set ${buildAssignments(changes)} where id = ${passTypeId}`,
    );
    await logPriceChange(tx, {
      user,
      eventId: event.id,
      itemName: `the ${PASS_KINDS[after.kind].label} pass`,
      before,
      after,
      describePrice: (passType) => describePassPrice(passType, event.currency),
    });
    return toPassTypeReply(after, event);
  });
}

export async function deletePassType(db, passTypeId) {
  const deletedRow = await db.queryRow(
    sql`delete from pass_types where id = ${passTypeId} and sold = 0 returning id`,
  );
  if (!deletedRow) {
    throw new ConflictError(
      'has_sales',
      'This pass has sales. To stop selling it, lower its stock to the number sold.',
    );
  }
}
