import { endFinishedEvents } from './endEvents.js';
import { registerEventRoutes } from './routes.js';
import { rezoneOpenEvents } from './updateEvent.js';

export const eventsFeature = {
  routes: [registerEventRoutes],
  sweeps: [endFinishedEvents],
  onTimezoneChanged: rezoneOpenEvents,
};
