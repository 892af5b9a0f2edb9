import { ConflictError } from '../core/errors.js';
import { getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { assertEventLive } from '../events/eventState.js';
import { buildScanInsert } from './scanLog.js';
import {
  assertCodeValid,
  buildPassCondition,
  captureRefusal,
  describeHolder,
  loadScanState,
} from './scanState.js';

function assertCompAllowed(state, now) {
  assertCodeValid(state);
  if (state.codeType !== 'comp')
    throw new ConflictError('entry_code', 'Entry code, not a drink token');
  assertEventLive(state.event, now);
  if (state.pass.compsRemaining === 0)
    throw new ConflictError('no_comps_left', 'No drinks left on this token');
}

async function spendComp(tx, pass) {
  const { compsRemaining } = await tx.queryRow(sql`
    update passes set comps_remaining = comps_remaining - 1 where id = ${pass.id}
    returning comps_remaining`);
  tx.sendHint(getUserRoom(pass.userId), 'wallet');
  return {
    accepted: true,
    code: 'redeemed',
    message: `One drink on the house, ${compsRemaining} left`,
  };
}

export function redeemComp(db, attempt) {
  return db.runEventTransaction(attempt.eventId, async (tx) => {
    await tx.execute(
      sql`select from passes p where ${buildPassCondition(attempt)} for no key update`,
    );
    const state = await loadScanState(tx, attempt);
    let result = state.replay;
    if (!result) {
      result =
        captureRefusal(() => assertCompAllowed(state, attempt.now)) ??
        (await spendComp(tx, state.pass));
      await tx.execute(buildScanInsert({ attempt, state, result }));
    }
    return { ...result, redeemed: result.accepted, ...describeHolder(state) };
  });
}
