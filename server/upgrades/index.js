import { z } from 'zod';
import { SIGNED_IN } from '../core/access.js';
import { buildList } from '../core/pagination.js';
import { createListSchema } from '../core/schemas.js';
import { listSkipOffers } from './skipOffers.js';
import { upgradeProduct } from './upgradeProduct.js';

const skipOfferReply = z.object({
  passTypeId: z.string(),
  kind: z.string(),
  upgradePassId: z.string().nullable(),
  price: z.number(),
  currency: z.string(),
});

function registerUpgradeRoutes(app, context) {
  app.get('/events/:id/skip-offers', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List what it would cost me to skip the line',
      response: { 200: createListSchema(skipOfferReply) },
    },
    handler: async ({ user, params }) =>
      buildList(await listSkipOffers(context, { eventId: params.id, userId: user.id })),
  });
}

export const upgradesFeature = { routes: [registerUpgradeRoutes], products: [upgradeProduct] };
