import { accountsFeature } from './accounts/index.js';
import { activityFeature } from './activity/index.js';
import { checkoutFeature } from './checkout/index.js';
import { discoveryFeature } from './discovery/index.js';
import { doorSalesFeature } from './doorSales/index.js';
import { eventsFeature } from './events/index.js';
import { guestlistFeature } from './guestlist/index.js';
import { menuFeature } from './menu/index.js';
import { messagesFeature } from './messages/index.js';
import { occupancyFeature } from './occupancy/index.js';
import { ordersFeature } from './orders/index.js';
import { passesFeature } from './passes/index.js';
import { passTypesFeature } from './passTypes/index.js';
import { privacyFeature } from './privacy/index.js';
import { promotersFeature } from './promoters/index.js';
import { receiptsFeature } from './receipts/index.js';
import { reportsFeature } from './reports/index.js';
import { salesFeature } from './sales/index.js';
import { scansFeature } from './scans/index.js';
import { staffFeature } from './staff/index.js';
import { stockAlertsFeature } from './stockAlerts/index.js';
import { tablesFeature } from './tables/index.js';
import { transfersFeature } from './transfers/index.js';
import { upgradesFeature } from './upgrades/index.js';
import { venuesFeature } from './venues/index.js';
import { waitlistFeature } from './waitlist/index.js';
import { walletFeature } from './wallet/index.js';

// Hooks and products run in this order, which matters twice. Tables come before orders, so that when an
// event ends a refunded order returns its credit as money. Upgrades come before passes, because an
// upgrade quote has a passTypeId too.
export const features = [
  privacyFeature,
  reportsFeature,
  salesFeature,
  receiptsFeature,
  discoveryFeature,
  walletFeature,
  scansFeature,
  guestlistFeature,
  tablesFeature,
  ordersFeature,
  waitlistFeature,
  doorSalesFeature,
  occupancyFeature,
  upgradesFeature,
  transfersFeature,
  stockAlertsFeature,
  passesFeature,
  promotersFeature,
  checkoutFeature,
  passTypesFeature,
  menuFeature,
  eventsFeature,
  staffFeature,
  venuesFeature,
  activityFeature,
  messagesFeature,
  accountsFeature,
];
