import { randomUUID } from 'node:crypto';
import { sql } from '../../../server/core/sql.js';

/** A billing adapter backed by a ledger in the dev schema, plus the provider's side of a purchase. */
export function createLedgerBilling({ db, state }) {
  return {
    prepare({ quoteId, amount, currency, payoutAccountId, description }) {
      return db.queryRow(sql`
        insert into dev.charges (product_ref, quote_id, amount, currency, payout_account_id, description)
        values (${`product_${randomUUID()}`}, ${quoteId}, ${amount}, ${currency}, ${payoutAccountId},
          ${description})
        on conflict (quote_id) do update set quote_id = excluded.quote_id
        returning product_ref`);
    },

    async lookup({ productRef }) {
      const charge = await db.queryRow(sql`
        select product_ref, provider_ref, quote_id, amount, currency from dev.charges
        where product_ref = ${productRef} and provider_ref is not null`);
      return charge ? { status: 'succeeded', ...charge } : { status: 'unpaid' };
    },

    async refund({ providerRef, amount, idempotencyKey }) {
      if (state.get().failRefunds) throw new Error('Refund rejected: failRefunds is on');
      await db.execute(sql`
        with refund as (
          insert into dev.refunds (idempotency_key, provider_ref, amount)
          values (${idempotencyKey}, ${providerRef}, ${amount})
          on conflict do nothing returning provider_ref, amount)
        update dev.charges charge set refunded = charge.refunded + refund.amount
        from refund where charge.provider_ref = refund.provider_ref`);
    },

    async purchase({ productRef, quoteId }) {
      const newProviderRef = state.get().declinePayments ? null : `charge_${randomUUID()}`;
      const charge = await db.queryRow(sql`
        update dev.charges set provider_ref = coalesce(provider_ref, ${newProviderRef})
        where product_ref = ${productRef} and quote_id = ${quoteId} returning provider_ref`);
      const providerRef = charge?.providerRef ?? null;
      return { status: providerRef ? 'succeeded' : 'failed', providerRef };
    },
  };
}
