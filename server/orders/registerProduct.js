import { loadEvent } from '../events/eventState.js';
import { resolveOrderItems, toReceiptLines } from './basket.js';
import { describeOrder, insertOrder } from './orderRecords.js';

export const registerProduct = {
  name: 'register_sale',
  refType: 'order',
  channel: 'pos',
  staffRole: 'bar',

  async price(db, { input, now }) {
    const event = await loadEvent(db, input.eventId);
    const items = await resolveOrderItems(db, input.items, { event, destination: 'bar', now });
    return { event, basket: { items }, lines: toReceiptLines(items), tip: input.tip };
  },

  async recheck(db, { quote, event, now }) {
    await resolveOrderItems(db, quote.basket.items, { event, destination: 'bar', now });
  },

  // A walk-up sale is handed over the counter, so it never enters the queue.
  fulfil(tx, sale) {
    return insertOrder(tx, sale, { status: 'picked_up', destination: 'bar' });
  },

  describe: describeOrder,
};
