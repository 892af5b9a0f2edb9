import { TabNavigator } from '../../components/shell/TabNavigator';
import { usePreloadedRoutes } from '../../lib/navigation';

const OFFLINE_ROUTES = /^\.\/(\(tabs\)|pass|booking)\//;
const TABS = [
  { name: 'index', title: 'Tonight', icon: 'moon' },
  { name: 'wallet', title: 'Wallet', icon: 'ticket' },
  { name: 'order', title: 'Order', icon: 'wine' },
  { name: 'profile', title: 'Profile', icon: 'person-circle' },
];

export default function GuestTabs() {
  usePreloadedRoutes(OFFLINE_ROUTES);
  return <TabNavigator tabs={TABS} />;
}
