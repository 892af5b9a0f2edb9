// Every API route states one of these rules as `config.access`. In the rules that name a table,
// the route's `:id` is a row of that table, and that row's venue decides who is staff.

/** No session is read; `request.user` is null. */
export const PUBLIC = { type: 'public' };

/** Open to everyone; `request.user` is set if the caller sends a token. */
export const OPTIONAL_SIGN_IN = { type: 'optional' };

export const SIGNED_IN = { type: 'signed-in' };

/** Managers of the row's venue, plus active members with one of `roles`. */
export function allowStaff(table, ...roles) {
  return { type: 'resource', table, roles: ['manager', ...roles], allowsOwner: false };
}

/** The user in the row's `user_id`. */
export function allowOwner(table) {
  return { type: 'resource', table, roles: [], allowsOwner: true };
}

export function allowOwnerOrStaff(table, ...roles) {
  return { ...allowStaff(table, ...roles), allowsOwner: true };
}
