import { hash, verify } from '@node-rs/argon2';
import { calculateAge } from '../../rules/time.js';
import { ApiError, ValidationError } from '../core/errors.js';
import { generateToken } from '../core/secrets.js';
import { sql } from '../core/sql.js';
import { getProfile } from './profile.js';
import { createSession, deleteOtherSessions } from './sessions.js';
import { spendSignInCode } from './signInCodes.js';
import { consumeSignInAttempt, releaseSignInAttempt } from './signInLimits.js';

const MINIMUM_AGE = 18;
// Verified when an address has no password, so that the response time reveals nothing.
const DUMMY_PASSWORD_HASH = await hash(generateToken());

function assertCanSignUp({ name, dob }, now) {
  if (!name || !dob) {
    throw new ApiError(400, 'profile_required', 'Tell us your name and date of birth.', {
      ...(!name && { name: 'Enter your name.' }),
      ...(!dob && { dob: 'Enter your date of birth.' }),
    });
  }
  if (calculateAge(dob, now.toISOString().slice(0, 10)) < MINIMUM_AGE) {
    throw new ValidationError({ dob: `You must be ${MINIMUM_AGE} or older to use Handstamp.` });
  }
}

async function findOrCreateUser(tx, { email, name, dob }) {
  const existingUser = await tx.queryRow(sql`select id from users where email = ${email}`);
  if (existingUser) return { id: existingUser.id, isNewUser: false };
  assertCanSignUp({ name, dob }, tx.now);
  const { id } = await tx.queryRow(sql`
    insert into users (email, name, dob, created_at) values (${email}, ${name}, ${dob}, ${tx.now})
    on conflict (email) do update set email = excluded.email
    returning id`);
  return { id, isNewUser: true };
}

async function startSession(tx, { id, isNewUser }) {
  return { token: await createSession(tx, id), user: await getProfile(tx, id), isNewUser };
}

export async function signInWithCode(context, { email, code, name, dob, password, callerAddress }) {
  const attempt = { type: 'codeGuess', email, callerAddress };
  await consumeSignInAttempt(context, attempt);
  const passwordHash = password && (await hash(password));
  let isCodeValid = false;
  try {
    const session = await context.db.runTransaction(async (tx) => {
      isCodeValid = await spendSignInCode(tx, { email, code });
      if (!isCodeValid) throw new ValidationError({ code: 'That code is wrong or has expired.' });
      const user = await findOrCreateUser(tx, { email, name, dob });
      if (passwordHash) {
        await tx.execute(
          sql`update users set password_hash = ${passwordHash} where id = ${user.id}`,
        );
        await deleteOtherSessions(tx, user.id);
      }
      return startSession(tx, user);
    });
    // Only unused codes count towards the limit on requests.
    await releaseSignInAttempt(context, { ...attempt, type: 'codeRequest' });
    return session;
  } finally {
    if (isCodeValid) await releaseSignInAttempt(context, attempt);
  }
}

function createWrongPasswordError() {
  return new ValidationError({ password: "That e-mail and password don't match." });
}

export async function signInWithPassword(context, { email, password, callerAddress }) {
  const attempt = { type: 'passwordGuess', email, callerAddress };
  await consumeSignInAttempt(context, attempt);
  const user = await context.db.queryRow(
    sql`select id, password_hash from users where email = ${email}`,
  );
  if (!(await verify(user?.passwordHash ?? DUMMY_PASSWORD_HASH, password))) {
    throw createWrongPasswordError();
  }
  await releaseSignInAttempt(context, attempt);
  return context.db.runTransaction(async (tx) => {
    // A reset or deletion during verify() must not be followed by a session for the old password.
    const unchangedUser = await tx.queryRow(sql`
      select id from users where id = ${user.id} and password_hash = ${user.passwordHash} for share`);
    if (!unchangedUser) throw createWrongPasswordError();
    return startSession(tx, { id: user.id, isNewUser: false });
  });
}
