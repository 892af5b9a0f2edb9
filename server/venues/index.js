import { registerVenueRoutes } from './routes.js';

export const venuesFeature = { routes: [registerVenueRoutes] };
