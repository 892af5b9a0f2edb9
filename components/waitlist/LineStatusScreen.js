import { router } from 'expo-router';
import { api } from '../../lib/api';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { formatWait, PASS_KIND_ICONS } from '../../lib/labels';
import { useSkipOffers } from '../../lib/queries/waitlist';
import { formatMoney } from '../../rules/money';
import { PASS_KINDS } from '../../rules/passKinds';
import { formatCountdown } from '../../rules/time';
import { BalanceCard, Button, Card, ConfirmButton, Grid, Row, Screen, StatTile, Text } from '../ui';

function SkipOffers({ entry: { eventId, estimatedWaitMinutes } }) {
  const offers = useSkipOffers(eventId).data ?? [];
  if (offers.length === 0) return null;
  const formatPrice = ({ price, currency }) => formatMoney(price, currency);
  return (
    <Card>
      <Text variant="button">{`${formatWait(estimatedWaitMinutes)}, or skip for ${formatPrice(offers[0])}`}</Text>
      {offers.map(({ passTypeId, upgradePassId, kind, ...price }) => (
        <Row
          key={passTypeId}
          icon={PASS_KIND_ICONS[kind]}
          title={PASS_KINDS[kind].label}
          subtitle={upgradePassId ? 'Upgrade one Cover pass' : 'Per person'}
        >
          <Button
            isCompact
            label={formatPrice(price)}
            aria-label={`Skip with ${PASS_KINDS[kind].label} for ${formatPrice(price)}`}
            onPress={() =>
              router.push({
                pathname: '/checkout/pass',
                params: { eventId, passTypeId, ...(upgradePassId && { upgradePassId }) },
              })
            }
          />
        </Row>
      ))}
    </Card>
  );
}

function CalledCard({ entry }) {
  const remainingMs = Date.parse(entry.callExpiresAt) - useServerNow();
  return (
    <BalanceCard
      label="It's your turn"
      value={formatCountdown(remainingMs)}
      caption="Go to the door before the time runs out."
    />
  );
}

export function LineStatusScreen({ event, entry }) {
  if (entry.status === 'admitted') {
    return (
      <Screen
        title="Waitlist"
        subtitle={event.title}
        footer={
          <Button icon="wine" label="Order a drink" onPress={() => router.dismissTo('/order')} />
        }
      >
        <BalanceCard label={event.venueName} value="You're in" caption="Have a good night." />
      </Screen>
    );
  }
  const leaveDialog = {
    title: 'Leave the line?',
    message: 'If you join again, you start at the back.',
    confirmLabel: 'Leave the line',
    cancelLabel: 'Stay',
    onConfirm: () => api.waitlist.leave(event.id),
  };
  const isCalled = entry.status === 'called';
  return (
    <Screen
      title="Waitlist"
      subtitle={event.title}
      footer={<ConfirmButton label="Leave" dialog={leaveDialog} />}
    >
      {isCalled ? (
        <CalledCard entry={entry} />
      ) : (
        <BalanceCard
          label={`In line at ${event.venueName}`}
          value={`Position ${entry.position}`}
          caption="We'll tell you when it's your turn."
        />
      )}
      <Grid columnCount={2}>
        <StatTile
          icon="time"
          tone="amber"
          label="Estimated wait"
          value={isCalled ? 'Now' : `${entry.estimatedWaitMinutes} min`}
        />
        <StatTile icon="people" tone="blue" label="In your party" value={entry.partySize} />
      </Grid>
      {isCalled ? (
        <Button icon="qr-code" label="Open my Wallet" onPress={() => router.dismissTo('/wallet')} />
      ) : (
        <SkipOffers entry={entry} />
      )}
    </Screen>
  );
}
