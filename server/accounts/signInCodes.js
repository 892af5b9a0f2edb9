import { randomInt } from 'node:crypto';
import { addMilliseconds } from '../../rules/time.js';
import { enqueueJobs, JOB_PRIORITY } from '../core/jobs.js';
import { hashSecret } from '../core/secrets.js';
import { sql } from '../core/sql.js';
import { sendMail } from './delivery.js';
import { CODE_LIFETIME_MS, consumeSignInAttempt } from './signInLimits.js';

function hashCode(email, code) {
  return hashSecret(`${email}:${code}`);
}

export async function requestSignInCode(context, { email, callerAddress }) {
  await consumeSignInAttempt(context, { type: 'codeRequest', email, callerAddress });
  await context.db.runTransaction(async (tx) => {
    const { id } = await tx.queryRow(sql`
      insert into sign_in_codes (email, expires_at)
      values (${email}, ${addMilliseconds(tx.now, CODE_LIFETIME_MS)}) returning id`);
    await enqueueJobs(tx, 'sendSignInCode', [id], JOB_PRIORITY.high);
  });
}

export async function sendSignInCode(context, codeId) {
  const { db, clock } = context;
  const codeRequest = await db.queryRow(
    sql`select email from sign_in_codes where id = ${codeId} and expires_at > ${clock.now()}`,
  );
  if (!codeRequest) return;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db.execute(sql`
    update sign_in_codes set code_hash = ${hashCode(codeRequest.email, code)} where id = ${codeId}`);
  await sendMail(context, {
    to: codeRequest.email,
    subject: 'Your Handstamp sign-in code',
    text: `Your code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this e-mail.`,
  });
}

/** Returns whether the code was valid. Rolling the transaction back leaves the code unspent. */
export async function spendSignInCode(tx, { email, code }) {
  const spentCode = await tx.queryRow(sql`
    delete from sign_in_codes
    where email = ${email} and code_hash = ${hashCode(email, code)} and expires_at > ${tx.now}
    returning id`);
  return Boolean(spentCode);
}

export async function deleteExpiredSignInCodes({ db, clock }) {
  await db.execute(sql`delete from sign_in_codes where expires_at <= ${clock.now()}`);
}
