import { endFinishedEvents } from './endEvents.js';
import { registerEventRoutes } from './routes.js';

export const eventsFeature = { routes: [registerEventRoutes], sweeps: [endFinishedEvents] };
