import { MINUTE_MS } from '../../rules/time.js';
import { consumeAttempt, releaseAttempt } from '../core/attempts.js';

const WINDOW_MS = 15 * MINUTE_MS;
const LIMITS_BY_TYPE = {
  codeRequest: { perCaller: 5, perEmail: 20 },
  codeGuess: { perCaller: 5, perEmail: 25 },
  passwordGuess: { perCaller: 10, perEmail: 100 },
};

// The caller's counter comes first: a caller who is cut off adds nothing to the address's counter,
// so one stranger cannot lock the owner out.
function listCounters({ type, email, callerAddress }) {
  const { perCaller, perEmail } = LIMITS_BY_TYPE[type];
  return [
    { key: `${type}:${email}:${callerAddress}`, limit: perCaller, windowMs: WINDOW_MS },
    { key: `${type}:${email}`, limit: perEmail, windowMs: WINDOW_MS },
  ];
}

export async function consumeSignInAttempt(context, attempt) {
  for (const counter of listCounters(attempt)) await consumeAttempt(context, counter);
}

export async function releaseSignInAttempt(context, attempt) {
  for (const counter of listCounters(attempt)) await releaseAttempt(context, counter);
}
