import { z } from 'zod';
import { allowStaff } from '../core/access.js';
import { reasonBody } from '../core/schemas.js';
import { sql } from '../core/sql.js';
import { heldPassReply, listHeldPasses, passReply } from './heldPasses.js';
import { refundPass, refundPassesRefusedAsFull, voidPass } from './managePasses.js';
import { passProduct } from './passProduct.js';

function registerPassRoutes(app, context) {
  app.post('/passes/:id/refund', {
    config: { access: allowStaff('passes') },
    schema: {
      summary: 'Refund a pass to whoever paid',
      body: reasonBody,
      response: { 200: passReply },
    },
    handler: ({ user, params, body }) => refundPass(context, { user, passId: params.id, ...body }),
  });

  app.post('/passes/:id/void', {
    config: { access: allowStaff('passes') },
    schema: {
      summary: 'Void a pass without a refund',
      body: reasonBody,
      response: { 200: passReply },
    },
    handler: ({ user, params, body }) => voidPass(context, { user, passId: params.id, ...body }),
  });
}

export const passesFeature = {
  routes: [registerPassRoutes],
  products: [passProduct],
  onEventEnded: refundPassesRefusedAsFull,
  walletFields: { passes: z.array(heldPassReply) },
  async listWalletItems(db, { userId, now, endsAfter }) {
    return {
      passes: await listHeldPasses(db, { userId, now }, sql`p.event_ends_at > ${endsAfter}`),
    };
  },
  async listEventHolders(tx, eventId) {
    const holders = await tx.queryRows(sql`
      select distinct user_id from passes
      where event_id = ${eventId} and status in ('active', 'used') and user_id is not null`);
    return holders.map((holder) => holder.userId);
  },
};
