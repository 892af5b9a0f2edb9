import { PASS_KINDS } from '../../rules/passKinds.js';
import { formatCount } from '../../rules/text.js';
import { createBatchedQuery } from '../core/batchedQuery.js';
import { ConflictError, NotFoundError } from '../core/errors.js';
import { sql } from '../core/sql.js';
import { eventJson, eventTables, isVenueFull, parseEventJson } from '../events/eventState.js';

const NO_DATA_FOUND = 'P0002';

const findPassTypeRow = createBatchedQuery(
  { passTypeId: 'uuid' },
  ({ passTypeId }) => sql`
    select ${eventJson} as event,
      json_build_object(
        'id', t.id, 'kind', t.kind, 'basePrice', t.base_price, 'stock', t.stock, 'sold', t.sold,
        'dynamic', t.dynamic, 'maxPrice', t.max_price, 'compDrinks', t.comp_drinks) as pass_type
    from ${eventTables} join pass_types t on t.event_id = e.id
    where t.id = ${passTypeId}`,
);

export async function loadPassTypeWithEvent(db, passTypeId) {
  const row = await findPassTypeRow(db, { passTypeId });
  if (!row) throw new NotFoundError("That pass isn't on sale.");
  return { passType: row.passType, event: parseEventJson(row.event) };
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

/** Raises `sold` or fails the transaction. It locks a busy row, so it runs at commit. */
export async function takeStock(tx, { passTypeId, kind, quantity }) {
  await tx.executeAtCommit(sql`select take_stock(${passTypeId}, ${quantity})`, (error) =>
    error.code === NO_DATA_FOUND ? createSoldOutError(kind) : error,
  );
}

/** Lowers `sold` by one for each occurrence of an id in `passTypeIds`. */
export async function returnStock(tx, passTypeIds) {
  await tx.execute(sql`
    update pass_types t set sold = t.sold - returned.quantity
    from (select id, count(*) as quantity from unnest(${passTypeIds}::uuid[]) as id group by id) returned
    where t.id = returned.id`);
}
