import { router } from 'expo-router';
import { View } from 'react-native';
import { formatGenre, formatWait, joinDetails } from '../../lib/labels';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';
import { formatDateTime } from '../../rules/time';
import { VenuePhoto } from '../shared/VenuePhoto';
import { Badge, Card, Icon, IconLine, Text } from '../ui';

function describePrice({ lowestPrice, isSoldOut, currency }) {
  if (isSoldOut) return 'Sold out';
  if (lowestPrice === null) return 'At the door';
  return lowestPrice === 0 ? 'Free' : formatMoney(lowestPrice, currency);
}

function describeLine({ waitlistEnabled, waitlistLength, waitMinutes }) {
  if (!waitlistEnabled) return 'No waitlist';
  return joinDetails(
    `${formatCount(waitlistLength, 'party', 'parties')} in line`,
    waitMinutes !== null && formatWait(waitMinutes),
  );
}

export function EventCard({ event }) {
  const location =
    event.distanceKm === null ? event.city : `${event.distanceKm.toFixed(1)} km away`;
  return (
    <Card isPadded={false} onPress={() => router.push(`/event/${event.id}`)}>
      <VenuePhoto url={event.photoUrl} venueName={event.venueName} height={180}>
        <View className="grow justify-between gap-2 p-3">
          <View className="flex-row flex-wrap gap-2">
            <Badge
              icon="calendar-outline"
              tone="foreground"
              label={formatDateTime(event.startsAt)}
            />
            {event.genres.slice(0, 2).map((genre) => (
              <Badge key={genre} tone="foreground" label={formatGenre(genre)} />
            ))}
          </View>
          <View className="flex-row flex-wrap gap-2">
            {event.isRunning && <Badge icon="radio" tone="green" label="On now" />}
            {event.occupancyPct !== null && (
              <Badge icon="people" tone="amber" label={`${event.occupancyPct}% full`} />
            )}
          </View>
        </View>
      </VenuePhoto>
      <View className="gap-1 p-3.5">
        <Text variant="button">{event.title}</Text>
        <IconLine icon="location">{joinDetails(event.venueName, location)}</IconLine>
        <IconLine icon="hourglass">{describeLine(event)}</IconLine>
        <View className="mt-2 flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
          <View>
            <Text variant="meta" tone="muted">
              {event.lowestPrice ? 'Passes from' : 'Entry'}
            </Text>
            <Text variant="price" tone="link">
              {describePrice(event)}
            </Text>
          </View>
          <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-fill px-4">
            <Text variant="card" tone="white">
              View
            </Text>
            <Icon name="arrow-forward" tone="white" size={16} />
          </View>
        </View>
      </View>
    </Card>
  );
}
