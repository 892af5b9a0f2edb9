import { formatMoney } from '../../rules/money.js';
import { logActivity } from '../activity/logActivity.js';
import { isRepeatedAttempt } from '../core/attempts.js';
import { ForbiddenError, ValidationError } from '../core/errors.js';
import { buildPage, PAGE_SIZE } from '../core/pagination.js';
import { empty, raw, sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';
import { eventSummaryJson } from '../events/eventSummary.js';

/**
 * The one source of a promoter's figures, for the promoter, the manager and the reports. `clauses` is
 * the SQL after WHERE, over `event_promoters a`, `memberships m`, `users u` and `events e`.
 */
export function queryAssignments(db, clauses) {
  return db.queryRows(sql`
    select a.id, a.event_id, a.membership_id, a.code, a.guestlist_cap, a.active and m.active as active,
      m.user_id, m.commission_pct, coalesce(u.name, 'Deleted account') as name, e.night, v.timezone,
      ${eventSummaryJson} as event, sales.*, payouts.paid, sales.earned - payouts.paid as owed, list.*
    from event_promoters a join memberships m on m.id = a.membership_id join users u on u.id = m.user_id
    join events e on e.id = a.event_id join venues v on v.id = e.venue_id,
    lateral (
      select count(*) as sold, coalesce(sum(price_paid), 0) as sales, coalesce(sum(commission), 0) as earned
      from passes where promoter_id = m.id and event_id = e.id and status <> 'refunded') sales,
    lateral (
      select coalesce(sum(amount), 0) as paid from promoter_payouts where event_promoter_id = a.id) payouts,
    lateral (
      select coalesce(sum(party_size), 0) as guestlist_count, coalesce(sum(arrived_count), 0) as arrived_count
      from guestlist_entries where promoter_id = m.id and event_id = e.id) list
    where ${clauses}`);
}

export function addPromoterLink({ publicUrl }, assignment) {
  return {
    ...assignment,
    url: `${publicUrl}/event/${assignment.eventId}?promo=${assignment.code}`,
  };
}

export async function listOwnAssignments({ db, settings }, { userId, cursor }) {
  const afterCursor = cursor
    ? sql`and (event_starts_at, id) < (${cursor[0]}, ${cursor[1]})`
    : empty;
  const newestPage = sql`order by event_starts_at desc, id desc limit ${raw(PAGE_SIZE + 1)}`;
  const assignments = await queryAssignments(
    db,
    sql`a.id = any(array(
        select page.id from memberships m, lateral (
          select id, event_starts_at from event_promoters
          where membership_id = m.id ${afterCursor} ${newestPage}) page
        where m.user_id = ${userId} and m.active ${newestPage}))
      order by e.starts_at desc, a.id desc`,
  );
  return buildPage(
    assignments.map((assignment) => addPromoterLink(settings, assignment)),
    (assignment) => [new Date(assignment.event.startsAt), assignment.id],
  );
}

/** A promoter may read only their own assignment. */
export async function loadAssignment(db, { user, assignmentId }) {
  const [assignment] = await queryAssignments(db, sql`a.id = ${assignmentId}`);
  if (assignment.userId !== user.id && !user.roles.includes('manager')) throw new ForbiddenError();
  return assignment;
}

/** Passes and payouts, newest first, with nothing about any buyer. */
export async function listLedgerEntries(db, { cursor, ...access }) {
  const { id, membershipId, eventId, timezone } = await loadAssignment(db, access);
  const afterCursor = cursor ? sql`where (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty;
  const rows = await db.queryRows(sql`
    select * from (
      select id, kind, price_paid, commission_pct, status = 'refunded' as is_refunded,
        case status when 'refunded' then 0 else commission end as amount, created_at
      from passes where promoter_id = ${membershipId} and event_id = ${eventId}
      union all
      select id, 'payout', null, null, false, -amount, created_at
      from promoter_payouts where event_promoter_id = ${id}
    ) entry ${afterCursor} order by created_at desc, id desc limit ${PAGE_SIZE + 1}`);
  const entries = rows.map((row) => ({ ...row, createdAt: toLocalIso(row.createdAt, timezone) }));
  return buildPage(entries, (entry) => [new Date(entry.createdAt), entry.id]);
}

export function recordPayout(db, { user, assignmentId, amount, attemptId }) {
  return db.runTransaction(async (tx) => {
    if (await isRepeatedAttempt(tx, { attemptId, assignmentId, amount })) return;
    await tx.execute(sql`select from event_promoters where id = ${assignmentId} for no key update`);
    const { owed, event, userId } = await loadAssignment(tx, { user, assignmentId });
    if (amount > owed) {
      throw new ValidationError({
        amount: `That is more than the ${formatMoney(owed, event.currency)} owed.`,
      });
    }
    await tx.execute(sql`
      insert into promoter_payouts (event_promoter_id, amount, recorded_by, created_at)
      values (${assignmentId}, ${amount}, ${user.id}, ${tx.now})`);
    await logActivity(tx, {
      venueId: event.venueId,
      eventId: event.id,
      actorId: user.id,
      subjectId: userId,
      action: 'payout',
      summary: `Recorded a commission payout of ${formatMoney(amount, event.currency)}`,
    });
  });
}
