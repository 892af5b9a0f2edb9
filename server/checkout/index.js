import { sendRefund } from './refunds.js';
import { registerCheckoutRoutes } from './routes.js';
import { reconcilePendingCheckouts } from './sweepCheckouts.js';

export const checkoutFeature = {
  routes: [registerCheckoutRoutes],
  jobs: { sendRefund },
  sweeps: [reconcilePendingCheckouts],
};
