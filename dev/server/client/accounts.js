import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import { createHttpClient } from './apiClient.js';
import { waitUntil } from './waitUntil.js';

export function extractSignInCode({ text }) {
  return text.match(/Your code is (\d{6})/)?.[1];
}

export async function listMail(server, email) {
  return (await server.desk.get(`/mail?to=${encodeURIComponent(email)}`)).items;
}

/** Requests a code and reads it from the dev mailbox. */
export async function fetchSignInCode(server, email) {
  const previousMailId = (await listMail(server, email))[0]?.id ?? 0;
  await server.anonymous.post('/auth/code', { email });
  return waitUntil(async () => {
    const newMail = (await listMail(server, email)).filter((mail) => mail.id > previousMailId);
    return newMail.map(extractSignInCode).find(Boolean);
  });
}

/** Returns a signed-in HTTP client that also has `user` and `token`. */
export function createUserClient(server, { token, user }) {
  return { ...createHttpClient(`${server.url}/api`, token, server.fetchResponse), token, user };
}

export async function signUp(server, profile = {}) {
  const {
    email = `${randomUUID()}@handstamp.test`,
    name = 'Test Guest',
    dob = '1995-04-12',
    password,
  } = profile;
  const code = await fetchSignInCode(server, email);
  return createUserClient(
    server,
    await server.anonymous.post('/auth/verify', { email, code, name, dob, password }),
  );
}

export function signUpMany(server, userCount) {
  const names = Array.from({ length: userCount }, (_value, index) => `Guest ${index + 1}`);
  return pMap(names, (name) => signUp(server, { name }), { concurrency: 10 });
}
