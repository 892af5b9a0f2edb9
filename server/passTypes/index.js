import { registerPassTypeRoutes } from './routes.js';

export const passTypesFeature = { routes: [registerPassTypeRoutes] };
