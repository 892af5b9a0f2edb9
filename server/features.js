import { accountsFeature } from './accounts/index.js';
import { checkoutFeature } from './checkout/index.js';
import { eventsFeature } from './events/index.js';
import { messagesFeature } from './messages/index.js';
import { passesFeature } from './passes/index.js';
import { passTypesFeature } from './passTypes/index.js';
import { staffFeature } from './staff/index.js';
import { venuesFeature } from './venues/index.js';
import { walletFeature } from './wallet/index.js';

// A feature comes before the features that it builds on. So orders return their credit before tables
// are refunded, and an upgrade's quote is matched before a plain pass's.
export const features = [
  walletFeature,
  passesFeature,
  checkoutFeature,
  passTypesFeature,
  eventsFeature,
  staffFeature,
  venuesFeature,
  messagesFeature,
  accountsFeature,
];
