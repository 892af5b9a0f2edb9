import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../server/core/sql.js';
import {
  addPassType,
  createScenario,
  listCharges,
  purchaseBasket,
  setUpServer,
  signUpMany,
  waitForRefund,
} from '../support/index.js';

const server = await setUpServer();

// Every buyer passes checkout before anyone pays, so all of them are charged.
async function racePurchases(buyers, passType) {
  const checkouts = await Promise.all(
    buyers.map(async (buyer) => {
      const quote = await buyer.post('/quotes', { passTypeId: passType.id, quantity: 1 });
      return { buyer, quote, ...(await buyer.post(`/quotes/${quote.id}/checkout`)) };
    }),
  );
  const results = await Promise.all(
    checkouts.map(async ({ buyer, quote, productRef }) => {
      await server.desk.post('/billing/purchase', { productRef, quoteId: quote.id });
      return { buyer, quote, ...(await buyer.post(`/quotes/${quote.id}/confirm`)) };
    }),
  );
  return {
    fulfilled: results.filter((result) => result.status === 'fulfilled'),
    refunded: results.filter((result) => result.status === 'refunded'),
  };
}

async function getSoldCount(passType) {
  return (await server.db.queryRow(sql`select sold from pass_types where id = ${passType.id}`))
    .sold;
}

test('two guests paying for the last pass leave one pass and one full refund', async () => {
  const passType = await addPassType(await createScenario(server), { stock: 10 });
  const [earlyBuyer, ...buyers] = await signUpMany(server, 3);
  await purchaseBasket(server, earlyBuyer, { passTypeId: passType.id, quantity: 6 });
  await purchaseBasket(server, earlyBuyer, { passTypeId: passType.id, quantity: 3 });

  const { fulfilled, refunded } = await racePurchases(buyers, passType);

  assert.deepEqual([fulfilled.length, refunded.length, await getSoldCount(passType)], [1, 1, 10]);
  assert.match(refunded[0].message, /sold out/);
  assert.equal((await waitForRefund(server, refunded[0].quote)).refunded, 2000);
});

test('200 buyers racing for 50 passes leave 50 active and 150 refunded', async () => {
  const passType = await addPassType(await createScenario(server), { stock: 50 });

  const { fulfilled, refunded } = await racePurchases(await signUpMany(server, 200), passType);

  assert.deepEqual(
    [fulfilled.length, refunded.length, await getSoldCount(passType)],
    [50, 150, 50],
  );
  for (const { buyer, quote } of refunded) {
    assert.equal((await waitForRefund(server, quote)).refunded, 2000);
    assert.deepEqual((await buyer.get('/wallet')).passes, []);
  }
  for (const { buyer, quote } of fulfilled) {
    assert.equal((await listCharges(server, quote))[0].refunded, 0);
    assert.deepEqual(
      (await buyer.get('/wallet')).passes.map((pass) => pass.status),
      ['active'],
    );
  }
});
