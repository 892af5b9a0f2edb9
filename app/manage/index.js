import { router } from 'expo-router';
import { View } from 'react-native';
import { SetupSteps } from '../../components/manage/SetupSteps';
import { WorkspaceSwitcher } from '../../components/shell/WorkspaceSwitcher';
import {
  Card,
  FigureRow,
  Grid,
  Icon,
  IconTile,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useOpenWorkspace } from '../../lib/navigation';
import { useOverview } from '../../lib/queries/reports';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';

const SHORTCUTS = [
  { label: 'Events', icon: 'calendar', href: '/manage/events' },
  { label: 'Menu', icon: 'wine', tone: 'violet', href: '/manage/menu' },
  { label: 'Tables', icon: 'people', tone: 'green', href: '/manage/tables' },
  { label: 'Staff', icon: 'id-card', tone: 'blue', href: '/manage/staff' },
  { label: 'Sales', icon: 'receipt', tone: 'amber', href: '/manage/sales' },
  { label: 'Analytics', icon: 'stats-chart', tone: 'blue', href: '/manage/analytics' },
  { label: 'Night report', icon: 'document-text', href: '/manage/report' },
  { label: 'Activity', icon: 'time', tone: 'violet', href: '/manage/activity' },
  { label: 'Refunds', icon: 'arrow-undo', tone: 'red', href: '/manage/refunds' },
  { label: 'Venue setup', icon: 'business', tone: 'green', href: '/manage/venue' },
  { label: 'Work the door', icon: 'scan', tone: 'amber', role: 'door' },
  { label: 'Work the bar', icon: 'beer', role: 'bar' },
];

function TonightCard({
  figures: { event, revenue, inside, waitlistLength, openOrderCount },
  capacity,
}) {
  return (
    <Card className="grow" onPress={() => router.push(`/manage/event/${event.id}`)}>
      <View className="border-b border-line pb-3">
        <Text variant="eyebrow" tone="muted">
          {event.title}
        </Text>
        <Text variant="figure">{formatMoney(revenue, event.currency)}</Text>
        <Text tone="muted">taken so far, without tips</Text>
      </View>
      <FigureRow
        figures={[
          { label: 'Inside', value: `${inside} / ${capacity}`, tone: 'green' },
          { label: 'In line', value: waitlistLength, tone: 'amber' },
          { label: 'Open orders', value: openOrderCount, tone: 'blue' },
        ]}
      />
    </Card>
  );
}

function Overview({ overview: { tonight, capacity, setup, stuckRefundCount } }) {
  const isWideLayout = useIsWideLayout();
  return (
    <>
      {stuckRefundCount > 0 && (
        <Card stripeTone="red" onPress={() => router.push('/manage/refunds')}>
          <Row
            icon="alert-circle"
            tone="red"
            title={`${formatCount(stuckRefundCount, 'refund')} stuck`}
            subtitle="The payment provider has not accepted them yet"
          >
            <Icon name="chevron-forward" tone="muted" />
          </Row>
        </Card>
      )}
      {tonight.length > 0 && (
        <Grid columnCount={isWideLayout ? Math.min(2, tonight.length) : 1}>
          {tonight.map((figures) => (
            <TonightCard key={figures.event.id} figures={figures} capacity={capacity} />
          ))}
        </Grid>
      )}
      {tonight.length === 0 && setup.hasPublished && (
        <Card>
          <Row
            icon="moon"
            title="Nothing on tonight"
            subtitle="Live figures appear here on the day of an event."
          />
        </Card>
      )}
      <SetupSteps setup={setup} />
    </>
  );
}

export default function ManagerHomeScreen() {
  const { venueId, venueName } = useWorkspace();
  const openWorkspace = useOpenWorkspace();
  return (
    <Screen
      hasBack={false}
      isWide
      title={venueName}
      subtitle="Manager"
      actions={<WorkspaceSwitcher />}
    >
      <QueryView query={useOverview(venueId, 'live')}>
        {(overview) => <Overview overview={overview} />}
      </QueryView>
      <Section title="Quick access">
        <Grid columnCount={useIsWideLayout() ? 6 : 4}>
          {SHORTCUTS.map(({ label, icon, tone, href, role }) => (
            <Card
              key={label}
              isPadded={false}
              className="grow items-center gap-2 px-0.5 py-3"
              onPress={() => (role ? openWorkspace({ role, venueId }) : router.push(href))}
            >
              <IconTile name={icon} tone={tone} size={46} />
              <Text variant="tiny" className="text-center">
                {label}
              </Text>
            </Card>
          ))}
        </Grid>
      </Section>
    </Screen>
  );
}
