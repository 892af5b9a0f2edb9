import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { SIGNED_IN } from '../core/access.js';
import { runFeatureHooks } from '../core/hooks.js';

// Older passes and bookings remain in the order history.
const WALLET_RETENTION_MS = 30 * DAY_MS;

async function getWallet(context, userId) {
  const now = context.clock.now();
  const scope = { userId, now, endsAfter: addMilliseconds(now, -WALLET_RETENTION_MS) };
  return Object.assign(
    {},
    ...(await runFeatureHooks(context, 'listWalletItems', context.db, scope)),
  );
}

function registerWalletRoutes(app, context) {
  const walletFields = Object.assign(
    {},
    ...context.features.map((feature) => feature.walletFields),
  );
  app.get('/wallet', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'List my passes and table bookings',
      response: { 200: z.object(walletFields) },
    },
    handler: ({ user }) => getWallet(context, user.id),
  });
}

export const walletFeature = { routes: [registerWalletRoutes] };
