import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

const AMOUNT = 2150;

/**
 * Defines the node:test tests that a server billing adapter must pass. Call it from a test file, with
 * the provider's test mode.
 *
 * billing                              The adapter: `{ prepare, lookup, refund }`.
 * purchase({ productRef, quoteId })    Pays a checkout as the app would; resolves to `{ providerRef }`.
 * getRefundedAmount({ providerRef })   Resolves to the provider's total of that charge's refunds.
 * payoutAccountId?, currencies?        Values that the provider accepts.
 */
export function defineBillingContractTests({
  billing,
  purchase,
  getRefundedAmount,
  payoutAccountId = null,
  currencies = ['USD', 'JPY'],
}) {
  async function prepareCheckout({ quoteId = randomUUID(), currency = currencies[0] } = {}) {
    const checkout = { quoteId, amount: AMOUNT, currency };
    const { productRef } = await billing.prepare({
      ...checkout,
      payoutAccountId,
      description: 'Café Zoë: Contract test',
    });
    return { ...checkout, productRef };
  }

  async function payCheckout(checkout) {
    const { productRef, quoteId } = checkout;
    const { providerRef } = await purchase({ productRef, quoteId });
    return { ...checkout, providerRef };
  }

  async function createCharge(fields) {
    return payCheckout(await prepareCheckout(fields));
  }

  async function refundCharge(
    { productRef, providerRef, currency },
    amount,
    idempotencyKey = randomUUID(),
  ) {
    await billing.refund({ productRef, providerRef, currency, amount, idempotencyKey });
  }

  async function lookUpCharge(checkout) {
    const { status, productRef, providerRef, quoteId, amount, currency } = await billing.lookup({
      productRef: checkout.productRef,
    });
    return { status, productRef, providerRef, quoteId, amount, currency };
  }

  test('prepare returns a distinct productRef string for each quote', async () => {
    const [first, second] = [await prepareCheckout(), await prepareCheckout()];
    assert.match(first.productRef, /./);
    assert.notEqual(first.productRef, second.productRef);
  });

  test('repeating prepare leaves the first productRef payable', async () => {
    const checkout = await prepareCheckout();
    await prepareCheckout(checkout);
    assert.equal((await lookUpCharge(await payCheckout(checkout))).status, 'succeeded');
  });

  test('lookup reports unpaid before the purchase', async () => {
    assert.equal((await lookUpCharge(await prepareCheckout())).status, 'unpaid');
  });

  for (const currency of currencies) {
    test(`lookup finds a ${currency} charge by productRef alone, in minor units`, async () => {
      const charge = await createCharge({ currency });
      assert.deepEqual(await lookUpCharge(charge), { status: 'succeeded', ...charge });
    });
  }

  test('lookup can be repeated', async () => {
    const charge = await createCharge();
    await lookUpCharge(charge);
    assert.deepEqual(await lookUpCharge(charge), { status: 'succeeded', ...charge });
  });

  test('lookup does not trust an invented providerRef', async () => {
    const { productRef } = await prepareCheckout();
    assert.equal((await billing.lookup({ productRef, providerRef: 'invented' })).status, 'unpaid');
  });

  test("lookup does not credit a checkout with another checkout's charge", async () => {
    const { providerRef } = await createCharge();
    const { productRef } = await prepareCheckout();
    const charge = await billing.lookup({ productRef, providerRef });
    assert.notDeepEqual([charge.status, charge.productRef], ['succeeded', productRef]);
  });

  test('a productRef is charged at most once', async () => {
    const charge = await createCharge();
    assert.equal((await payCheckout(charge)).providerRef, charge.providerRef);
  });

  test('partial refunds add up to the charge', async () => {
    const charge = await createCharge();
    await refundCharge(charge, AMOUNT / 2);
    await refundCharge(charge, AMOUNT / 2);
    assert.equal(await getRefundedAmount(charge), AMOUNT);
  });

  for (const amount of [500, AMOUNT]) {
    test(`repeating a refund of ${amount} with its idempotencyKey succeeds and refunds once`, async () => {
      const charge = await createCharge();
      const idempotencyKey = randomUUID();
      await refundCharge(charge, amount, idempotencyKey);
      await refundCharge(charge, amount, idempotencyKey);
      assert.equal(await getRefundedAmount(charge), amount);
    });
  }

  test('concurrent refunds with one idempotencyKey refund once', async () => {
    const charge = await createCharge();
    const idempotencyKey = randomUUID();
    // A provider may reject the duplicates; the server retries them.
    await Promise.allSettled([1, 2, 3].map(() => refundCharge(charge, 500, idempotencyKey)));
    assert.equal(await getRefundedAmount(charge), 500);
  });

  test('a refund that the provider refuses rejects', async () => {
    const charge = await createCharge();
    await assert.rejects(refundCharge(charge, AMOUNT + 1));
    assert.equal(await getRefundedAmount(charge), 0);
  });
}
