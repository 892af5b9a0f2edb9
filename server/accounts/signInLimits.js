import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '../../rules/time.js';
import { consumeAttempt, releaseAttempt } from '../core/attempts.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const GUESS_WINDOW_MS = 15 * MINUTE_MS;
const LIMITS_BY_TYPE = {
  // The window equals a code's lifetime, so while requests are refused the mailbox has a valid code.
  codeRequest: { perCaller: 5, perEmail: 20, windowMs: CODE_LIFETIME_MS },
  codeGuess: { perCaller: 5, perEmail: 25, windowMs: GUESS_WINDOW_MS },
  passwordGuess: { perCaller: 10, perEmail: 100, windowMs: GUESS_WINDOW_MS },
};

// The caller's counter comes first: a caller who is cut off adds nothing to the address's counter,
// so one stranger cannot lock the owner out.
function listCounters({ type, email, callerAddress }) {
  const { perCaller, perEmail, windowMs } = LIMITS_BY_TYPE[type];
  // One IPv6 device can use any address in its /64, so the subnet is the caller.
  const caller = normalizeIP(callerAddress);
  return [
    { key: `${type}:${email}:${caller}`, limit: perCaller, windowMs },
    { key: `${type}:${email}`, limit: perEmail, windowMs },
  ];
}

export async function consumeSignInAttempt(context, attempt) {
  for (const counter of listCounters(attempt)) await consumeAttempt(context, counter);
}

export async function releaseSignInAttempt(context, attempt) {
  for (const counter of listCounters(attempt)) await releaseAttempt(context, counter);
}
