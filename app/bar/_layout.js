import { useEffect, useRef } from 'react';
import { StaffArea } from '../../components/shell/StaffArea';
import { TabNavigator } from '../../components/shell/TabNavigator';
import { WorkingEventProvider } from '../../components/station/WorkingEvent';
import { vibrateForAttention } from '../../lib/device/vibration';
import { usePreloadedRoutes } from '../../lib/navigation';
import { useOrderQueue } from '../../lib/queries/orders';
import { useWorkingEvent } from '../../lib/workspaces';

const BAR_ROUTES = /^\.\/bar\//;

function useNewOrderAlert(orders) {
  const knownIdsRef = useRef(null);
  useEffect(() => {
    if (!orders) return;
    if (knownIdsRef.current && orders.some((order) => !knownIdsRef.current.has(order.id)))
      vibrateForAttention();
    knownIdsRef.current = new Set(orders.map((order) => order.id));
  }, [orders]);
}

// The queue is watched here, so that a new order is noticed from every tab.
function BarTabs() {
  const orders = useOrderQueue(useWorkingEvent().id).data;
  useNewOrderAlert(orders);
  return (
    <TabNavigator
      tabs={[
        {
          name: 'index',
          title: 'Queue',
          icon: 'albums',
          count: orders?.filter((order) => order.status === 'placed').length,
        },
        { name: 'register', title: 'Register', icon: 'calculator' },
        { name: 'comps', title: 'Comps', icon: 'scan' },
        { name: 'tables', title: 'Tables', icon: 'people' },
        { name: 'stock', title: 'Stock', icon: 'cube' },
      ]}
    />
  );
}

export default function BarLayout() {
  usePreloadedRoutes(BAR_ROUTES);
  return (
    <StaffArea role="bar">
      <WorkingEventProvider>
        <BarTabs />
      </WorkingEventProvider>
    </StaffArea>
  );
}
