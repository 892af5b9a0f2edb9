// Socket rooms that receive "this changed" hints.

export function getUserRoom(userId) {
  return `user:${userId}`;
}

/** Managers are in the room of every role at their venue. */
export function getStaffRoom(venueId, role) {
  return `${role}:${venueId}`;
}

/** Guests who are waiting or called at the event. */
export function getWaitlistRoom(eventId) {
  return `waitlist:${eventId}`;
}
