import { TabNavigator } from '../../components/shell/TabNavigator';
import { usePreloadedRoutes } from '../../lib/navigation';
import { useWallet } from '../../lib/queries/account';

const OFFLINE_ROUTES = /^\.\/(\(tabs\)|pass|booking)\//;
const TABS = [
  { name: 'index', title: 'Tonight', icon: 'moon' },
  { name: 'wallet', title: 'Wallet', icon: 'ticket' },
  { name: 'order', title: 'Order', icon: 'wine' },
  { name: 'profile', title: 'Profile', icon: 'person-circle' },
];

export default function GuestTabs() {
  usePreloadedRoutes(OFFLINE_ROUTES);
  // Saves the Wallet for the door even if its tab is never opened while there is a signal.
  useWallet(null);
  return <TabNavigator tabs={TABS} />;
}
