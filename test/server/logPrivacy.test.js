import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import {
  addPassType,
  createScenario,
  createUserClient,
  fetchSignInCode,
  setUpServer,
  waitUntil,
} from '../support/index.js';
import { assertFieldError, registerDevice, signUpPassHolder } from '../support/office.js';

let logText = '';
const rejectedRecipients = new Set();

// Real providers quote the recipient in their error message.
function wrapAdapter(adapter, recipientField) {
  return {
    async send(payload) {
      const recipient = payload[recipientField];
      if (rejectedRecipients.has(recipient))
        throw new Error(`Rejected ${recipientField} <${recipient}>`);
      return adapter.send(payload);
    },
  };
}

const server = await setUpServer({
  settings: { logLevel: 'trace', logStream: { write: (line) => (logText += line) } },
  wrapServices: (services) => ({
    ...services,
    mail: wrapAdapter(services.mail, 'to'),
    push: wrapAdapter(services.push, 'token'),
  }),
});

function assertOmits(text, secrets) {
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    [],
  );
}

test('signing in logs no address, token, code or password', async () => {
  const email = 'zelda@handstamp.test';
  const password = 'correct horse';
  const code = await fetchSignInCode(server, email);
  const { token } = await server.anonymous.post('/auth/verify', {
    email,
    code,
    password,
    name: 'Zelda',
    dob: '1990-01-01',
  });
  await assertFieldError(
    server.anonymous.post('/auth/password', { email, password: 'wrong horse' }),
    'password',
  );
  await createUserClient(server, { token }).get('/me');
  await waitUntil(() => logText.includes('sendSignInCode'));
  assertOmits(logText, [email, token, password, 'wrong horse']);
  // Timestamps, durations and the process id can contain the same six digits.
  assert.doesNotMatch(logText, new RegExp(`(?<![\\w.]|"pid":)${code}\\b`));
});

test("a provider's error puts no address or device token in the log or the job table", async () => {
  const scenario = await createScenario(server);
  const guest = await signUpPassHolder(scenario, await addPassType(scenario));
  const recipients = [guest.user.email, await registerDevice(guest)];
  recipients.forEach((recipient) => rejectedRecipients.add(recipient));
  await scenario.manager.post(`/events/${scenario.event.id}/cancel`);
  const failedJobs = await waitUntil(async () => {
    const jobs = await server.db.queryRows(sql`
      select last_error from graphile_worker.jobs
      where task_identifier in ('mailMessage', 'pushMessage') and last_error is not null`);
    return jobs.length === 2 && jobs;
  });
  assert.match(logText, /Rejected token/);
  assertOmits(logText + JSON.stringify(failedJobs), recipients);
});
