import { useLocalSearchParams } from 'expo-router';
import { GuestlistEditor } from '../../../../components/staffComponents';
import { useEvent } from '../../../../lib/queries/events';

export default function ManagerGuestlistScreen() {
  const { id } = useLocalSearchParams();
  return <GuestlistEditor eventId={id} subtitle={useEvent(id).data?.title} />;
}
