import { MINUTE_MS } from './time.js';

export const TURN_AWAY_WINDOW_MS = 5 * MINUTE_MS;
