import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { MINUTE_MS, SECOND_MS } from '../../rules/time.js';
import {
  addPassType,
  addTable,
  advanceClock,
  chargeQuote,
  connectToServer,
  createScenario,
  createUserClient,
  payQuote,
  purchaseBasket,
  signUp,
  startTestServer,
} from '../support/index.js';

async function purchaseWithBilling(testContext, wrapBilling, passTypeFields) {
  const server = await startTestServer({
    wrapServices: (services) => ({ ...services, billing: wrapBilling(services.billing) }),
  });
  testContext.after(() => server.close());
  const passType = await addPassType(await createScenario(server), passTypeFields);
  return purchaseBasket(server, await signUp(server), { passTypeId: passType.id, quantity: 1 });
}

test('without a billing adapter a paid checkout is refused', async (testContext) => {
  await assert.rejects(
    purchaseWithBilling(testContext, () => undefined),
    { code: 'billing_unavailable' },
  );
});

test('without a billing adapter a free pass still works', async (testContext) => {
  const result = await purchaseWithBilling(testContext, () => undefined, { basePrice: 0 });
  assert.equal(result.status, 'fulfilled');
});

test('confirm answers pending while the provider cannot be reached', async (testContext) => {
  const result = await purchaseWithBilling(testContext, (billing) => ({
    ...billing,
    lookup: () => Promise.reject(new Error('ECONNRESET')),
  }));
  assert.equal(result.status, 'pending');
});

test('a charge for the wrong amount is refunded instead of fulfilled', async (testContext) => {
  const result = await purchaseWithBilling(testContext, (billing) => ({
    ...billing,
    prepare: (checkout) => billing.prepare({ ...checkout, amount: 100 }),
  }));
  assert.equal(result.status, 'refunded');
  assert.match(result.message, /\$1\.00 is being refunded/);
});

test('a charge that is reported without a providerRef stays pending', async (testContext) => {
  const result = await purchaseWithBilling(testContext, (billing) => ({
    ...billing,
    lookup: async (checkout) => ({ ...(await billing.lookup(checkout)), providerRef: undefined }),
  }));
  assert.equal(result.status, 'pending');
});

test('a slow table checkout returns its productRef after a repeat of it was confirmed', async (testContext) => {
  const prepareCallbacks = [];
  const server = await startTestServer({
    wrapServices: (services) => ({
      ...services,
      billing: {
        ...services.billing,
        async prepare(checkout) {
          await prepareCallbacks.shift()?.();
          return services.billing.prepare(checkout);
        },
      },
    }),
  });
  testContext.after(() => server.close());
  const scenario = await createScenario(server);
  const table = await addTable(scenario);
  const guest = await signUp(server);
  const quote = await guest.post('/quotes', {
    eventId: scenario.event.id,
    tableId: table.id,
    partySize: 2,
  });
  prepareCallbacks.push(() => payQuote(server, guest, quote));

  const { productRef } = await guest.post(`/quotes/${quote.id}/checkout`);

  assert.match(productRef, /^product_/);
  assert.equal((await guest.get('/wallet')).bookings[0].status, 'confirmed');
});

test('a checkout begun in time survives a restart and the end of its quote', async (testContext) => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  let devServer = await startDevServer({ databaseUrl });
  testContext.after(() => devServer.close().then(drop));
  const server = connectToServer(devServer.url);
  const passType = await addPassType(await createScenario(server));
  const guest = await signUp(server);
  const quote = await guest.post('/quotes', { passTypeId: passType.id, quantity: 1 });
  await advanceClock(server, 9 * MINUTE_MS + 30 * SECOND_MS);
  const { providerRef } = await chargeQuote(server, guest, quote);
  await advanceClock(server, 2 * MINUTE_MS);

  await devServer.close();
  devServer = await startDevServer({ databaseUrl });
  const reconnectedGuest = createUserClient(connectToServer(devServer.url), guest);
  const { passes } = await reconnectedGuest.post(`/quotes/${quote.id}/confirm`, { providerRef });

  assert.deepEqual([passes[0].status, passes[0].pricePaid], ['active', 2000]);
});
