import { buildInsertValues, sql } from '../core/sql.js';

export function createVenue({ db }, { user, fields }) {
  return db.runTransaction(async (tx) => {
    const venue = await tx.queryRow(
      sql`insert into venues ${buildInsertValues({ ...fields, createdAt: tx.now })} returning *`,
    );
    await tx.execute(sql`
      insert into memberships (user_id, venue_id, role) values (${user.id}, ${venue.id}, 'manager')`);
    tx.refreshRooms(user.id);
    return venue;
  });
}
