import { setClock } from './clock.js';

/** Turns every switch off and returns the clock to real time. */
export async function resetDesk(server) {
  const switchNames = Object.keys(await server.desk.get('/switches'));
  await server.desk.post('/switches', {
    ...Object.fromEntries(switchNames.map((name) => [name, false])),
    delayMs: 0,
  });
  await setClock(server, null);
}
