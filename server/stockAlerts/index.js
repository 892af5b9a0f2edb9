import { SIGNED_IN } from '../core/access.js';
import { noContentResponse } from '../core/schemas.js';
import {
  createStockAlert,
  deleteEventAlerts,
  deleteStockAlert,
  deleteUserAlerts,
  sendStockAlerts,
} from './stockAlerts.js';

function registerStockAlertRoutes(app, context) {
  app.put('/pass-types/:id/alert', {
    config: { access: SIGNED_IN },
    schema: {
      summary: 'Tell me when this sold-out pass has stock again',
      response: noContentResponse,
    },
    handler: ({ user, params }) =>
      createStockAlert(context, { userId: user.id, passTypeId: params.id }),
  });

  app.delete('/pass-types/:id/alert', {
    config: { access: SIGNED_IN },
    schema: { summary: 'Withdraw my stock alert', response: noContentResponse },
    handler: ({ user, params }) =>
      deleteStockAlert(context.db, { userId: user.id, passTypeId: params.id }),
  });
}

export const stockAlertsFeature = {
  routes: [registerStockAlertRoutes],
  sweeps: [sendStockAlerts],
  onEventCancelled: deleteEventAlerts,
  onEventEnded: deleteEventAlerts,
  onAccountDeleted: deleteUserAlerts,
};
