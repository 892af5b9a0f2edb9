import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatGenre, joinDetails } from '../../lib/labels';
import { formatTimeRange } from '../../rules/time';
import { VenuePhoto } from '../shared/VenuePhoto';
import { BackButton, FigureRow, IconLine, Text } from '../ui';

// The wait and the room appear only once they have been measured.
function listFigures({ minAge, waitlistEnabled, waitlistLength, waitMinutes, occupancyPct }) {
  return [
    waitlistEnabled && { label: 'Parties in line', value: waitlistLength },
    waitlistEnabled &&
      waitMinutes !== null && { label: 'Wait', value: `${waitMinutes} min`, tone: 'link' },
    occupancyPct !== null && { label: 'Full', value: `${occupancyPct}%`, tone: 'amber' },
    { label: 'Entry age', value: `${minAge}+` },
  ].filter(Boolean);
}

export function EventHero({ event }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="-mx-4 -mt-4">
      <VenuePhoto url={event.photoUrls[0]} venueName={event.venueName} height={320} hasScrim>
        <View
          className="grow justify-between gap-8 px-4 pb-10"
          style={{ paddingTop: insets.top + 12 }}
        >
          <BackButton variant="overlay" />
          <View className="gap-1">
            <IconLine icon="calendar-outline" tone="white">
              {formatTimeRange(event)}
            </IconLine>
            <Text role="heading" aria-level={1} variant="hero" tone="white">
              {event.title}
            </Text>
            <IconLine icon="location" tone="white">
              {joinDetails(event.venueName, ...event.genres.map(formatGenre))}
            </IconLine>
          </View>
        </View>
      </VenuePhoto>
      <View className="mx-4 -mt-6 rounded-2xl border border-line bg-card px-2 py-4">
        <FigureRow figures={listFigures(event)} />
      </View>
    </View>
  );
}
