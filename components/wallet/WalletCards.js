import { router } from 'expo-router';
import { View } from 'react-native';
import { BOOKING_BADGES, getPassBadge, joinDetails, PASS_KIND_ICONS } from '../../lib/labels';
import { isUsable } from '../../lib/wallet';
import { formatMoney } from '../../rules/money';
import { PASS_KINDS } from '../../rules/passKinds';
import { formatCount } from '../../rules/text';
import { formatTimeRange } from '../../rules/time';
import { Badge, Card, Icon, Row, Text } from '../ui';

function WalletCard({ href, icon, title, subtitle, badge, event, hasQr }) {
  return (
    <Card stripeTone={badge.tone} onPress={() => router.push(href)}>
      <Row icon={icon} title={title} subtitle={subtitle}>
        <Badge {...badge} />
      </Row>
      <View className="rounded-md bg-raised p-3">
        <Row title={event.title} subtitle={`${event.venueName}\n${formatTimeRange(event)}`}>
          {!hasQr && <Icon name="chevron-forward" tone="muted" />}
        </Row>
      </View>
      {hasQr && (
        <View className="min-h-11 flex-row items-center justify-center gap-2 rounded-full bg-fill">
          <Icon name="qr-code" tone="white" size={16} />
          <Text variant="card" tone="white">
            Show QR code
          </Text>
        </View>
      )}
    </Card>
  );
}

export function PassCard({ pass }) {
  const { event, compDrinks, compsRemaining } = pass;
  return (
    <WalletCard
      href={`/pass/${pass.id}`}
      icon={PASS_KIND_ICONS[pass.kind]}
      title={`${PASS_KINDS[pass.kind].label} pass`}
      subtitle={joinDetails(
        formatMoney(pass.pricePaid + pass.fee, event.currency),
        compDrinks > 0 &&
          pass.status !== 'refunded' &&
          `${formatCount(compsRemaining, 'drink')} left`,
        pass.hasTransferLink && 'Sent, not claimed',
      )}
      badge={getPassBadge(pass)}
      event={event}
      hasQr={isUsable(pass)}
    />
  );
}

export function BookingCard({ booking }) {
  const { event, status } = booking;
  const hasCredit = booking.minSpend > 0 && isUsable(booking);
  return (
    <WalletCard
      href={`/booking/${booking.id}`}
      icon="people"
      title={booking.tableLabel}
      subtitle={joinDetails(
        `Party of ${booking.partySize}`,
        hasCredit && `${formatMoney(booking.credit, event.currency)} credit`,
      )}
      badge={BOOKING_BADGES[status]}
      event={event}
      hasQr={booking.isHost && status === 'confirmed'}
    />
  );
}
