import { loadEvent } from '../events/eventState.js';
import { admitPeople, assertRoomFor } from '../occupancy/admissions.js';
import { issuePasses } from '../passes/issuePasses.js';
import { priceDoorEntry } from './doorPrice.js';

export const doorEntryProduct = {
  name: 'door_entry',
  refType: 'pass',
  channel: 'door',
  staffRole: 'door',

  async price(db, { input: { eventId, quantity, override }, now }) {
    const priced = await priceDoorEntry(db, { event: await loadEvent(db, eventId), quantity, now });
    assertRoomFor(priced.event, quantity, override);
    return { ...priced, basket: { ...priced.basket, override } };
  },

  async recheck(_db, { quote: { basket }, event }) {
    assertRoomFor(event, basket.quantity, basket.override);
  },

  async fulfil(tx, { quote, event, payment }) {
    const { override, ...sale } = quote.basket;
    const staffId = quote.userId;
    await admitPeople(tx, {
      event,
      headCount: sale.quantity,
      source: 'door_sale',
      staffId,
      override,
    });
    await issuePasses(tx, {
      ...sale,
      event,
      firstId: quote.refId,
      paymentId: payment.id,
      scannedBy: staffId,
      originId: payment.id,
    });
  },
};
