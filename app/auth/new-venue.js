import { VenueForm } from '../../components/staffComponents';
import { SignInGate } from '../../components/shell/SignInGate';
import { api } from '../../lib/api';
import { useOpenNewWorkspace } from '../../lib/navigation';

export default function NewVenueScreen() {
  const openNewWorkspace = useOpenNewWorkspace();
  return (
    <SignInGate title="Create a venue">
      <VenueForm
        title="Create a venue"
        submitLabel="Create venue"
        submitValues={api.venues.create}
        onSuccess={(venue) => openNewWorkspace({ role: 'manager', venueId: venue.id })}
      />
    </SignInGate>
  );
}
