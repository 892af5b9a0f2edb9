import { useLocalSearchParams } from 'expo-router';
import { GuestlistEditor } from '../../../components/staffComponents';
import { QueryScreen } from '../../../components/ui';
import { joinDetails } from '../../../lib/labels';
import { useAssignment } from '../../../lib/queries/promoters';

export default function PromoterGuestlistScreen() {
  return (
    <QueryScreen title="Guestlist" query={useAssignment(useLocalSearchParams().id)}>
      {({ event, guestlistCount, guestlistCap }) => (
        <GuestlistEditor
          eventId={event.id}
          subtitle={joinDetails(
            guestlistCap !== null && `${guestlistCount} of ${guestlistCap} used`,
            event.title,
          )}
          ownOnly
        />
      )}
    </QueryScreen>
  );
}
