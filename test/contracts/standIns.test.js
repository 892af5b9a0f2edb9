import { after, describe } from 'node:test';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startStandIns } from '../../dev/server/standIns/index.js';
import { createLoggingPush } from '../../dev/server/standIns/push.js';
import { sql } from '../../server/core/sql.js';
import { defineBillingContractTests } from './billingContract.js';
import { definePushContractTests } from './pushContract.js';

const { databaseUrl, drop } = await createTemporaryDatabase();
const { db, services, close } = await startStandIns({ databaseUrl, log: console });
after(() => close().then(drop));

describe('the billing stand-in', () => {
  defineBillingContractTests({
    billing: services.billing,
    purchase: services.billing.purchase,
    async getRefundedAmount({ providerRef }) {
      const charge = await db.queryRow(
        sql`select refunded from dev.charges where provider_ref = ${providerRef}`,
      );
      return charge.refunded;
    },
  });
});

describe('the push stand-in', () => {
  definePushContractTests({
    push: services.push,
    failingPush: createLoggingPush({ db, state: { get: () => ({ failPush: true }) } }),
    device: { token: 'device-1', platform: 'ios' },
    invalidToken: 'invalid-1',
    listDeliveries: (token) =>
      db.queryRows(sql`select title, body, path from dev.pushes where token = ${token}`),
  });
});
