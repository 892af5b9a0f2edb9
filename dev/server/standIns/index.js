import { readFile } from 'node:fs/promises';
import { createQueryMethods } from '../../../server/core/database.js';
import { createSmtpMail } from '../../../server/core/mail.js';
import { createPool } from '../../../server/core/pool.js';
import { createLedgerBilling } from './billing.js';
import { startMailCatcher } from './mailCatcher.js';
import { createLoggingPush } from './push.js';
import { createSharedState } from './sharedState.js';

export async function startStandIns({ databaseUrl, log, onMail }) {
  const pool = createPool({ databaseUrl, log, max: 4 });
  await pool.query(await readFile(new URL('schema.sql', import.meta.url), 'utf8'));
  const db = createQueryMethods(pool);
  const state = await createSharedState({ db, databaseUrl, log });
  const mailCatcher = await startMailCatcher({ db, state, log, onMail });
  const mail = createSmtpMail({
    smtpUrl: mailCatcher.smtpUrl,
    mailFrom: 'Handstamp <hello@handstamp.test>',
  });
  return {
    db,
    state,
    smtpUrl: mailCatcher.smtpUrl,
    services: {
      clock: { now: () => new Date(Date.now() + state.get().clockOffsetMs) },
      billing: createLedgerBilling({ db, state }),
      push: createLoggingPush({ db, state }),
      mail,
    },
    async close() {
      mail.close();
      await mailCatcher.close();
      await state.close();
      await pool.end();
    },
  };
}
