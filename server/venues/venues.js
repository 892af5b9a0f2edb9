import { formatMoney, getCurrencyDigits } from '../../rules/money.js';
import { logPriceChange } from '../activity/logPriceChange.js';
import { NotFoundError, ValidationError } from '../core/errors.js';
import { runFeatureHooks } from '../core/hooks.js';
import { buildAssignments, buildInsertValues, sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';

export async function loadVenue(db, venueId) {
  const venue = await db.queryRow(
    sql`select * from venues where id = ${venueId} and closed_at is null`,
  );
  if (!venue) throw new NotFoundError("We couldn't find that venue.");
  return venue;
}

/** Serializes changes to the venue's settings and team. */
export function lockVenue(tx, venueId) {
  return tx.execute(sql`select from venues where id = ${venueId} for no key update`);
}

export function toVenueReply(venue, now) {
  return { ...venue, localTime: toLocalIso(now, venue.timezone) };
}

function toColumns(fields) {
  return fields.currency
    ? { ...fields, currencyDigits: getCurrencyDigits(fields.currency) }
    : fields;
}

export function createVenue({ db }, { user, fields }) {
  return db.runTransaction(async (tx) => {
    const venue = await tx.queryRow(
      sql`insert into venues ${buildInsertValues({ ...toColumns(fields), createdAt: tx.now })} returning *`,
    );
    await tx.execute(sql`
      insert into memberships (user_id, venue_id, role) values (${user.id}, ${venue.id}, 'manager')`);
    tx.refreshRooms(user.id);
    return toVenueReply(venue, tx.now);
  });
}

// A pending payment counts too, because it may still be charged in the old currency.
async function assertNoSales(tx, venueId) {
  const { hasSales } = await tx.queryRow(sql`
    select exists (select from payments where venue_id = ${venueId} and settled_at is not null)
      or exists (select from payments where venue_id = ${venueId} and status = 'pending') as has_sales`);
  if (hasSales)
    throw new ValidationError({ currency: "The currency can't change after the first sale." });
}

export function updateVenue(context, { user, venueId, fields }) {
  return context.db.runTransaction(async (tx) => {
    await lockVenue(tx, venueId);
    const before = await loadVenue(tx, venueId);
    const after = await tx.queryRow(
      sql`update venues set ${buildAssignments(toColumns(fields))} where id = ${venueId} returning *`,
    );
    if (after.currency !== before.currency) await assertNoSales(tx, venueId);
    if (after.timezone !== before.timezone)
      await runFeatureHooks(context, 'onTimezoneChanged', tx, after);
    await logPriceChange(tx, {
      user,
      itemName: 'the pass fee',
      before,
      after,
      describePrice: ({ feePct, feeFixed }) =>
        `${feePct}% + ${formatMoney(feeFixed, after.currency)}`,
    });
    return toVenueReply(after, tx.now);
  });
}
