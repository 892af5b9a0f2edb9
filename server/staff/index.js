import { removeUserMemberships } from './memberships.js';
import { registerStaffRoutes } from './routes.js';
import { listStaffRooms } from './staffRooms.js';

export const staffFeature = {
  routes: [registerStaffRoutes],
  listRooms: listStaffRooms,
  onAccountDeleted: removeUserMemberships,
};
