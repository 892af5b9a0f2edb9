import { setTimeout } from 'node:timers/promises';
import { ConflictError } from '../../../server/core/errors.js';

/** Makes the API slow, unreachable or refusing, as the switches say. The desk itself stays up. */
export async function applySwitches(state, request, reply) {
  if (!request.url.startsWith('/api/') || request.method === 'OPTIONS') return;
  const { delayMs, offline, refuse } = state.get();
  if (delayMs > 0) await setTimeout(delayMs);
  if (offline) {
    reply.hijack();
    request.raw.destroy();
  } else if (refuse) {
    throw new ConflictError('refused', 'The server refused this request.');
  }
}
