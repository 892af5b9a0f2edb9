import { StaffArea } from '../../components/shell/StaffArea';
import { TabNavigator } from '../../components/shell/TabNavigator';
import { WorkingEventProvider } from '../../components/station/WorkingEvent';
import { usePreloadedRoutes } from '../../lib/navigation';

const DOOR_ROUTES = /^\.\/door\//;
const TABS = [
  { name: 'index', title: 'Scanner', icon: 'scan' },
  { name: 'waitlist', title: 'Waitlist', icon: 'hourglass' },
  { name: 'guestlist', title: 'Guestlist', icon: 'list' },
  { name: 'tables', title: 'Tables', icon: 'people' },
  { name: 'desk', title: 'Desk', icon: 'cash' },
];

export default function DoorLayout() {
  usePreloadedRoutes(DOOR_ROUTES);
  return (
    <StaffArea role="door">
      <WorkingEventProvider>
        <TabNavigator tabs={TABS} />
      </WorkingEventProvider>
    </StaffArea>
  );
}
