import { z } from 'zod';
import { MAX_PARTY_SIZE } from '../../rules/waitlist.js';
import { createQuote } from '../checkout/quotes.js';
import { expectedTotalSchema, quoteReply, tenderSchema } from '../checkout/schemas.js';
import { allowStaff } from '../core/access.js';
import { overrideBody } from '../core/schemas.js';
import { loadEvent } from '../events/eventState.js';
import { doorEntryProduct } from './doorEntryProduct.js';
import { findDoorPrice } from './doorPrice.js';

const doorQuoteBody = overrideBody.extend({
  quantity: z.int().min(1).max(MAX_PARTY_SIZE),
  tender: tenderSchema,
  expectedTotal: expectedTotalSchema,
});

function registerDoorSaleRoutes(app, context) {
  app.get('/events/:id/door-price', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: 'Get the price of one entry at the door',
      response: { 200: z.object({ price: z.number().nullable() }) },
    },
    async handler({ params }) {
      const price = await findDoorPrice(context.db, await loadEvent(context.db, params.id));
      return { price: price && price.unitPrice + price.unitFee };
    },
  });

  app.post('/events/:id/door-quotes', {
    config: { access: allowStaff('events', 'door') },
    schema: {
      summary: 'Quote entry at the door',
      body: doorQuoteBody,
      response: { 200: quoteReply },
    },
    handler: ({ user, params, body }) =>
      createQuote(context, {
        product: doorEntryProduct,
        input: { eventId: params.id, ...body },
        user,
        tender: body.tender,
      }),
  });
}

export const doorSalesFeature = { routes: [registerDoorSaleRoutes], products: [doorEntryProduct] };
