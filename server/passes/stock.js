import { PASS_KINDS } from '../../rules/passKinds.js';
import { formatCount } from '../../rules/text.js';
import { ConflictError, NotFoundError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { eventColumns, eventTables, isVenueFull } from '../events/eventState.js';

export async function loadPassTypeWithEvent(db, passTypeId) {
  const row = await db.queryRow(sql`
    select ${eventColumns},
      json_build_object(
        'id', t.id, 'kind', t.kind, 'basePrice', t.base_price, 'stock', t.stock, 'sold', t.sold,
        'dynamic', t.dynamic, 'maxPrice', t.max_price, 'compDrinks', t.comp_drinks) as pass_type
    from ${eventTables} join pass_types t on t.event_id = e.id
    where t.id = ${passTypeId}`);
  if (!row) throw new NotFoundError("That pass isn't on sale.");
  const { passType, ...event } = row;
  return { passType, event };
}

function createSoldOutError(kind) {
  return new ConflictError('sold_out', `${PASS_KINDS[kind].label} passes are sold out.`);
}

export function assertPassesAvailable({ passType, event, quantity }) {
  const remainingCount = passType.stock - passType.sold;
  if (remainingCount === 0) throw createSoldOutError(passType.kind);
  if (remainingCount < quantity) {
    throw new ConflictError(
      'sold_out',
      `Only ${formatCount(remainingCount, 'pass', 'passes')} left.`,
    );
  }
  if (PASS_KINDS[passType.kind].skipsWaitlist && isVenueFull(event)) {
    throw new ConflictError(
      'venue_full',
      'The venue is full, so passes that skip the line are paused.',
    );
  }
}

/** Raises `sold` or throws. It locks a busy row, so call it last in the transaction. */
export async function takeStock(tx, { passTypeId, kind, quantity }) {
  const updatedRow = await tx.queryRow(sql`
    update pass_types set sold = sold + ${quantity}
    where id = ${passTypeId} and sold + ${quantity} <= stock returning id`);
  if (!updatedRow) throw createSoldOutError(kind);
}

/** Lowers `sold` by one for each occurrence of an id in `passTypeIds`. */
export async function returnStock(tx, passTypeIds) {
  await tx.execute(sql`
    update pass_types t set sold = t.sold - returned.quantity
    from (select id, count(*) as quantity from unnest(${passTypeIds}::uuid[]) as id group by id) returned
    where t.id = returned.id`);
}
