import { addMilliseconds } from '../../../rules/time.js';

export async function getServerTime(server) {
  return new Date((await server.desk.get('/clock')).now);
}

/** `now` is a Date or an ISO string, from which the clock runs on; null means real time. */
export function setClock(server, now) {
  return server.desk.post('/clock', { now });
}

export async function advanceClock(server, milliseconds) {
  await setClock(server, addMilliseconds(await getServerTime(server), milliseconds));
}
