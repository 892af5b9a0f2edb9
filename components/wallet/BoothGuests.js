import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { ShareLinkSheet } from '../shared/ShareLink';
import { Button, Card, ConfirmButton, Row, Section, SwitchRow } from '../ui';

export function BoothGuests({ booking }) {
  const { id, isHost, guests } = booking;
  const invite = useAction(() => api.bookings.getLink(id));
  const updateBooth = useAction((guestsCanSpend) => api.bookings.update(id, { guestsCanSpend }));
  return (
    <Section title={`At the booth: ${guests.length + 1} of ${booking.tableCapacity}`}>
      <Card>
        <Row icon="star" title={booking.hostName ?? 'Guest'} subtitle="Host" />
        {guests.map((guest) => (
          <Row key={guest.id} icon="person" tone="blue" title={guest.name}>
            {isHost && (
              <ConfirmButton
                isIconOnly
                icon="close"
                label={`Remove ${guest.name}`}
                dialog={{
                  title: `Remove ${guest.name}?`,
                  message: 'They can no longer order to the booth, and your link changes.',
                  confirmLabel: 'Remove',
                  onConfirm: () => api.bookings.removeGuest(id, guest.id),
                }}
              />
            )}
          </Row>
        ))}
        {isHost && booking.minSpend > 0 && (
          <SwitchRow
            label="Friends may spend the credit"
            hint="Otherwise they pay for their own orders"
            value={booking.guestsCanSpend}
            onChange={updateBooth.run}
          />
        )}
      </Card>
      {isHost && (
        <Button
          variant="secondary"
          icon="qr-code"
          label="Share the booth"
          isBusy={invite.isPending}
          onPress={invite.run}
        />
      )}
      {invite.result && (
        <ShareLinkSheet
          title="Share the booth"
          message="Friends scan this with their camera, then order from their own phones."
          url={invite.result.url}
          onClose={invite.reset}
        />
      )}
    </Section>
  );
}
