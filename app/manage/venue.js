import { VenueForm } from '../../components/staffComponents';
import { VenuePhotos } from '../../components/manage/VenuePhotos';
import { QueryScreen } from '../../components/ui';
import { api } from '../../lib/api';
import { goBack } from '../../lib/navigation';
import { useVenueSettings } from '../../lib/queries/venues';
import { useWorkspace } from '../../lib/workspaces';

export default function VenueSetupScreen() {
  const { venueId } = useWorkspace();
  return (
    <QueryScreen title="Venue setup" query={useVenueSettings(venueId)} needsFreshData>
      {(venue) => (
        <VenueForm
          venue={venue}
          title="Venue setup"
          submitLabel="Save venue"
          submitValues={(fields) => api.venues.update(venueId, fields)}
          onSuccess={() => goBack('/manage')}
        >
          <VenuePhotos venue={venue} />
        </VenueForm>
      )}
    </QueryScreen>
  );
}
