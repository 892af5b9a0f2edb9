import { getWaitlistRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';
import { partyEntryProduct } from './admitParty.js';
import { eraseUserEntries } from './eraseUserEntries.js';
import { closeLine, recordTimedOutCalls } from './lineChanges.js';
import { registerDoorWaitlistRoutes, registerGuestWaitlistRoutes } from './routes.js';

export const waitlistFeature = {
  routes: [registerGuestWaitlistRoutes, registerDoorWaitlistRoutes],
  products: [partyEntryProduct],
  sweeps: [recordTimedOutCalls],
  onEventCancelled: closeLine,
  onEventEnded: closeLine,
  onWaitlistDisabled: closeLine,
  onAccountDeleted: eraseUserEntries,
  async listRooms(db, userId) {
    const entries = await db.queryRows(sql`
      select event_id from waitlist_entries where user_id = ${userId} and status in ('waiting', 'called')`);
    return entries.map((entry) => getWaitlistRoom(entry.eventId));
  },
};
