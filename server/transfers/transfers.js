import { PASS_KINDS } from '../../rules/passKinds.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { ConflictError, NotFoundError } from '../core/errors.js';
import { runFeatureHooks } from '../core/hooks.js';
import { getUserRoom } from '../core/rooms.js';
import { generateLinkCode } from '../core/secrets.js';
import { buildAssignments, sql } from '../core/sql.js';
import { assertEntryAge, assertEventOpen } from '../events/eventState.js';
import { eventSummaryJson } from '../events/eventSummary.js';
import { runExclusivelyForRow } from '../events/eventTransactions.js';
import { sendMessage } from '../messages/sendMessage.js';
import { buildOpenLinkCondition, isTransferable, listHeldPasses } from '../passes/heldPasses.js';
import { generatePassSecrets } from '../passes/issuePasses.js';

const LINK_LIFETIME_MS = 7 * DAY_MS;
const INVALID_LINK_MESSAGE = 'This link has been used, taken back or has expired.';

function buildLinkCondition(code, now) {
  return sql`p.transfer_code = ${code} and ${buildOpenLinkCondition(now)}`;
}

// An unexpired link keeps its code, so sharing it again does not break the copy already sent.
async function createLink({ db, clock, settings }, { passId, holderId }) {
  const now = clock.now();
  const link = await db.queryRow(sql`
    update passes p set
      transfer_code = case when transfer_expires_at > ${now} then transfer_code else ${generateLinkCode()} end,
      transfer_expires_at = least(e.ends_at, ${addMilliseconds(now, LINK_LIFETIME_MS)})
    from events e
    where p.id = ${passId} and p.user_id is not distinct from ${holderId} and ${isTransferable}
      and e.id = p.event_id and e.status = 'published' and e.ends_at > ${now}
    returning transfer_code as code, transfer_expires_at as expires_at`);
  return link && { ...link, url: `${settings.publicUrl}/claim/${link.code}` };
}

export async function createTransfer(context, { user, passId }) {
  const link = await createLink(context, { passId, holderId: user.id });
  if (!link) throw new ConflictError('not_transferable', 'This pass can no longer be sent.');
  return link;
}

/** One link for each door pass of a party that nobody has claimed yet. */
export async function createDoorTransfers(context, { eventId, originId }) {
  const passes = await context.db.queryRows(sql`
    select id from passes where origin_id = ${originId} and event_id = ${eventId} order by id`);
  const links = [];
  for (const pass of passes)
    links.push(await createLink(context, { passId: pass.id, holderId: null }));
  return links.filter(Boolean);
}

/** `condition` is SQL over `passes`. */
export function withdrawTransfers(db, condition) {
  return db.execute(sql`
    update passes set transfer_code = null, transfer_expires_at = null
    where transfer_code is not null and ${condition}`);
}

export async function previewTransfer({ db, clock }, code) {
  const preview = await db.queryRow(sql`
    select p.id as pass_id, p.kind, p.status, ${eventSummaryJson} as event
    from passes p join events e on e.id = p.event_id join venues v on v.id = e.venue_id
    where ${buildLinkCondition(code, clock.now())}`);
  if (!preview) throw new NotFoundError(INVALID_LINK_MESSAGE);
  return preview;
}

async function lockLinkedPass(db, code, now) {
  const pass = await db.queryRow(
    sql`select * from passes p where ${buildLinkCondition(code, now)} for update`,
  );
  if (!pass) throw new NotFoundError(INVALID_LINK_MESSAGE);
  return pass;
}

/** Moves the pass to `user` with new secrets. A refusal rolls back, which leaves the link unspent. */
export async function claimTransfer(context, { user, code }) {
  const { passId } = await previewTransfer(context, code);
  return runExclusivelyForRow(context.db, { table: 'passes', rowId: passId }, async (tx, event) => {
    const pass = await lockLinkedPass(tx, code, tx.now);
    if (pass.userId === user.id)
      throw new ConflictError('own_pass', 'This pass is already in your Wallet.');
    assertEventOpen(event, tx.now);
    assertEntryAge(event, user);

    const changes = {
      userId: user.id,
      wasClaimed: true,
      transferCode: null,
      transferExpiresAt: null,
      ...generatePassSecrets(pass),
    };
    await tx.execute(sql`update passes set ${buildAssignments(changes)} where id = ${pass.id}`);
    await runFeatureHooks(context, 'onPassClaimed', tx, pass);
    await sendMessage(tx, [pass.userId], {
      title: 'Your pass was claimed',
      body: `The ${PASS_KINDS[pass.kind].label} pass that you sent for ${event.title} is now in your friend's Wallet.`,
      path: '/wallet',
    });
    for (const userId of [pass.userId, user.id]) tx.sendHint(getUserRoom(userId), 'wallet');
    const [claimedPass] = await listHeldPasses(
      tx,
      { userId: user.id, now: tx.now },
      sql`p.id = ${pass.id}`,
    );
    return claimedPass;
  });
}
