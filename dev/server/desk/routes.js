import { z } from 'zod';
import { NotFoundError } from '../../../server/core/errors.js';
import { createTextSchema } from '../../../server/core/schemas.js';
import { empty, raw, sql } from '../../../server/core/sql.js';

const LIST_LIMIT = 200;
const textSchema = createTextSchema(4096);

const switchesBody = z
  .object({
    delayMs: z.int().min(0).max(60_000),
    offline: z.boolean(),
    refuse: z.boolean(),
    declinePayments: z.boolean(),
    failRefunds: z.boolean(),
    failMail: z.boolean(),
    failPush: z.boolean(),
  })
  .partial();

function buildFilter(columnName, value) {
  return value ? sql`where ${raw(columnName)} = ${value}` : empty;
}

export async function registerDeskRoutes(app, { standIns }) {
  const { db, state, services } = standIns;
  const queryList = async (query) => ({ items: await db.queryRows(query), next: null });

  app.get('/mail', {
    schema: { querystring: z.object({ to: textSchema.toLowerCase().optional() }) },
    handler: ({ query }) =>
      queryList(sql`
        select id, recipient as "to", subject, text from dev.mail
        ${buildFilter('recipient', query.to)} order by id desc limit ${LIST_LIMIT}`),
  });

  app.get('/push', {
    schema: { querystring: z.object({ token: textSchema.optional() }) },
    handler: ({ query }) =>
      queryList(sql`
        select id, token, title, body, path from dev.pushes
        ${buildFilter('token', query.token)} order by id desc limit ${LIST_LIMIT}`),
  });

  app.get('/billing/products/:productRef', {
    schema: { params: z.object({ productRef: textSchema }) },
    async handler({ params }) {
      const product = await db.queryRow(sql`
        select amount, currency, description from dev.charges where product_ref = ${params.productRef}`);
      if (!product) throw new NotFoundError();
      return product;
    },
  });

  app.post('/billing/purchase', {
    schema: { body: z.object({ productRef: textSchema, quoteId: textSchema }) },
    handler: ({ body }) => services.billing.purchase(body),
  });

  app.get('/billing/charges', {
    schema: { querystring: z.object({ quoteId: textSchema.optional() }) },
    handler: ({ query }) =>
      queryList(sql`
        select provider_ref, quote_id, amount, currency, refunded, payout_account_id
        from (select * from dev.charges where provider_ref is not null) charge
        ${buildFilter('quote_id', query.quoteId)}`),
  });

  app.get('/clock', async () => ({ now: services.clock.now() }));

  app.post('/clock', {
    schema: { body: z.object({ now: z.coerce.date().nullable() }) },
    async handler({ body }) {
      await state.update({ clockOffsetMs: body.now ? body.now - Date.now() : 0 });
      return { now: services.clock.now() };
    },
  });

  app.get('/switches', async () => switchesBody.parse(state.get()));

  app.post('/switches', {
    schema: { body: switchesBody },
    async handler({ body }) {
      await state.update(body);
      return switchesBody.parse(state.get());
    },
  });
}
