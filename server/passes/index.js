import { z } from 'zod';
import { sql } from '../core/sql.js';
import { heldPassReply, listHeldPasses } from './heldPasses.js';
import { passProduct } from './passProduct.js';

export const passesFeature = {
  products: [passProduct],
  walletFields: { passes: z.array(heldPassReply) },
  async listWalletItems(db, { userId, endsAfter }) {
    return { passes: await listHeldPasses(db, userId, sql`e.ends_at > ${endsAfter}`) };
  },
};
