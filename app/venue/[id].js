import { useLocalSearchParams } from 'expo-router';
import { EventCard } from '../../components/discovery/EventCard';
import { VenuePhoto } from '../../components/shared/VenuePhoto';
import { Card, Grid, IconLine, QueryList, QueryScreen, Screen, Section } from '../../components/ui';
import { formatGenre } from '../../lib/labels';
import { useFeed } from '../../lib/queries/events';
import { useVenue } from '../../lib/queries/venues';

function VenueSummary({ venue }) {
  const [coverUrl, ...otherUrls] = venue.photoUrls;
  return (
    <>
      <VenuePhoto url={coverUrl} venueName={venue.name} height={200} isRounded />
      {otherUrls.length > 0 && (
        <Grid columnCount={2}>
          {otherUrls.map((url) => (
            <VenuePhoto key={url} url={url} venueName={venue.name} height={110} isRounded />
          ))}
        </Grid>
      )}
      <Card>
        <IconLine icon="location">{`${venue.addressText}, ${venue.city}`}</IconLine>
        {venue.genres.length > 0 && (
          <IconLine icon="musical-notes">{venue.genres.map(formatGenre).join(', ')}</IconLine>
        )}
        <IconLine icon="people">{`Room for ${venue.capacity}`}</IconLine>
        <IconLine icon="id-card">{`Entry from ${venue.minAge}, alcohol from ${venue.drinkingAge}`}</IconLine>
      </Card>
      <Section title="What's on" />
    </>
  );
}

export default function VenueScreen() {
  const { id } = useLocalSearchParams();
  const feedQuery = useFeed({ when: 'all', venueId: id });
  return (
    <QueryScreen title="Venue" query={useVenue(id)}>
      {(venue) => (
        <Screen title={venue.name} subtitle={venue.city} isScrollable={false}>
          <QueryList
            query={feedQuery}
            header={<VenueSummary venue={venue} />}
            renderItem={(event) => <EventCard event={event} />}
            empty={{
              icon: 'calendar',
              title: 'Nothing announced',
              message: 'Check back for their next night.',
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
