import { ROLE_LABELS } from '../../rules/roles.js';
import { getStaffRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';

export async function listStaffRooms(db, userId) {
  const memberships = await db.queryRows(
    sql`select venue_id, role from memberships where user_id = ${userId} and active`,
  );
  return memberships.flatMap(({ venueId, role }) => {
    const roomRoles = role === 'manager' ? Object.keys(ROLE_LABELS) : [role];
    return roomRoles.map((roomRole) => getStaffRoom(venueId, roomRole));
  });
}
