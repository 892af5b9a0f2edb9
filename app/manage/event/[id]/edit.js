import { useLocalSearchParams } from 'expo-router';
import { EventForm } from '../../../../components/staffComponents';
import { QueryScreen } from '../../../../components/ui';
import { api } from '../../../../lib/api';
import { goBack } from '../../../../lib/navigation';
import { useEvent } from '../../../../lib/queries/events';

export default function EditEventScreen() {
  const { id } = useLocalSearchParams();
  return (
    <QueryScreen title="Edit event" query={useEvent(id)} needsFreshData>
      {(event) => (
        <EventForm
          event={event}
          title="Edit event"
          submitLabel="Save event"
          submitValues={(fields) => api.events.update(id, fields)}
          onSuccess={() => goBack(`/manage/event/${id}`)}
        />
      )}
    </QueryScreen>
  );
}
