import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import {
  addPassType,
  advanceClock,
  chargeQuote,
  createScenario,
  listCharges,
  payQuote,
  purchaseBasket,
  setUpServer,
  signUp,
  waitForRefund,
  waitUntil,
} from '../support/index.js';

const server = await setUpServer();

async function createPassQuote({ venue, passType: passTypeFields, quantity = 1 } = {}) {
  const scenario = await createScenario(server, { venue });
  const passType = await addPassType(scenario, passTypeFields);
  const guest = await signUp(server);
  const quote = await guest.post('/quotes', { passTypeId: passType.id, quantity });
  return { ...scenario, passType, guest, quote };
}

async function listPasses(guest) {
  return (await guest.get('/wallet')).passes;
}

test('one payment gives one active pass per person', async () => {
  const { guest, quote } = await createPassQuote({ quantity: 3 });
  await payQuote(server, guest, quote);
  const passes = await listPasses(guest);
  assert.deepEqual(
    passes.map((pass) => pass.status),
    ['active', 'active', 'active'],
  );
  assert.deepEqual(
    (await listCharges(server, quote)).map((charge) => charge.amount),
    [6000],
  );
});

test('fees are rounded per pass, charged, and left out of pricePaid', async () => {
  const { guest, quote } = await createPassQuote({
    venue: { feePct: 10, feeFixed: 50 },
    passType: { basePrice: 1005 },
    quantity: 2,
  });
  const { passes } = await payQuote(server, guest, quote);
  assert.deepEqual([quote.fees, quote.total, passes[0].pricePaid], [302, 2312, 1005]);
});

test("the charge goes to the venue's payout account", async () => {
  const { guest, quote } = await createPassQuote({ venue: { payoutAccountId: 'acct_42' } });
  await payQuote(server, guest, quote);
  assert.equal((await listCharges(server, quote))[0].payoutAccountId, 'acct_42');
});

test('a free pass has no fee and needs no payment sheet', async () => {
  const { guest, quote } = await createPassQuote({
    venue: { feeFixed: 150 },
    passType: { basePrice: 0 },
  });
  assert.deepEqual(await guest.post(`/quotes/${quote.id}/checkout`), { productRef: null });
  assert.equal((await guest.post(`/quotes/${quote.id}/confirm`)).status, 'fulfilled');
});

test('a quote keeps its price while the dynamic price rises', async () => {
  const { guest, quote, passType } = await createPassQuote({
    passType: { dynamic: true, stock: 10 },
  });
  await purchaseBasket(server, await signUp(server), { passTypeId: passType.id, quantity: 5 });
  assert.equal((await payQuote(server, guest, quote)).passes[0].pricePaid, 2000);
});

test('a quote for more than six passes is refused', async () => {
  const { guest, passType } = await createPassQuote();
  await assert.rejects(guest.post('/quotes', { passTypeId: passType.id, quantity: 7 }), {
    fields: { quantity: 'You can buy up to 6 passes at a time.' },
  });
});

test('a quote for more passes than are left is refused', async () => {
  const { guest, passType } = await createPassQuote({ passType: { stock: 2 } });
  await assert.rejects(guest.post('/quotes', { passTypeId: passType.id, quantity: 3 }), {
    message: 'Only 2 passes left.',
  });
});

test('a guest below the entry age cannot buy', async () => {
  const { passType } = await createPassQuote({ venue: { minAge: 21 } });
  const teenager = await signUp(server, { dob: `${new Date().getFullYear() - 19}-01-01` });
  await assert.rejects(teenager.post('/quotes', { passTypeId: passType.id, quantity: 1 }), {
    code: 'under_age',
  });
});

test('checkout refuses an expired quote', async () => {
  const { guest, quote } = await createPassQuote();
  await advanceClock(server, 10 * MINUTE_MS);
  await assert.rejects(guest.post(`/quotes/${quote.id}/checkout`), { code: 'quote_expired' });
});

test('repeating every step concurrently gives one charge and one pass', async () => {
  const { guest, quote } = await createPassQuote();
  const results = await Promise.all([1, 2, 3, 4].map(() => payQuote(server, guest, quote)));
  assert.equal(new Set(results.map((result) => result.passes[0].id)).size, 1);
  assert.equal((await listCharges(server, quote)).length, 1);
  assert.equal((await listPasses(guest)).length, 1);
});

test('a declined quote can be paid again', async () => {
  const { guest, quote } = await createPassQuote();
  await server.desk.post('/switches', { declinePayments: true });
  assert.equal((await payQuote(server, guest, quote)).status, 'failed');
  await server.desk.post('/switches', { declinePayments: false });
  assert.equal((await payQuote(server, guest, quote)).status, 'fulfilled');
});

test('an invented providerRef gives no pass', async () => {
  const { guest, quote } = await createPassQuote();
  await guest.post(`/quotes/${quote.id}/checkout`);
  const result = await guest.post(`/quotes/${quote.id}/confirm`, { providerRef: 'charge_1' });
  assert.equal(result.status, 'failed');
  assert.deepEqual(await listPasses(guest), []);
});

test('a providerRef pays for one quote only', async () => {
  const { guest, quote, passType } = await createPassQuote();
  const { providerRef } = await chargeQuote(server, guest, quote);
  const secondQuote = await guest.post('/quotes', { passTypeId: passType.id, quantity: 1 });
  await guest.post(`/quotes/${secondQuote.id}/checkout`);
  const result = await guest.post(`/quotes/${secondQuote.id}/confirm`, { providerRef });
  assert.equal(result.status, 'failed');
});

test('a phone that dies after paying still gets its pass', async () => {
  const { guest, quote } = await createPassQuote();
  await chargeQuote(server, guest, quote);
  const pass = await waitUntil(async () => (await listPasses(guest))[0]);
  assert.equal(pass.status, 'active');
});

test('a payment made more than 30 minutes after checkout is refunded without a confirm', async () => {
  const { guest, quote } = await createPassQuote();
  const { productRef } = await guest.post(`/quotes/${quote.id}/checkout`);
  await advanceClock(server, 31 * MINUTE_MS);
  await server.desk.post('/billing/purchase', { productRef, quoteId: quote.id });
  assert.equal((await waitForRefund(server, quote)).refunded, 2000);
  assert.match((await guest.post(`/quotes/${quote.id}/confirm`)).message, /too late/);
  assert.deepEqual(await listPasses(guest), []);
});
