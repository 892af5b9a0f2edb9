import { router, useLocalSearchParams } from 'expo-router';
import { SignInGate } from '../../components/shell/SignInGate';
import { Button, EmptyState, ErrorNotice, Screen } from '../../components/ui';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';

const INVITATION_MESSAGE = "Join your friend's booth and order to it from your own phone.";

export default function JoinBoothScreen() {
  const { code } = useLocalSearchParams();
  const join = useAction(() => api.bookings.join(code), {
    showsErrorInline: true,
    onSuccess: (booking) => router.replace(`/booking/${booking.id}`),
  });
  return (
    <SignInGate title="Join a booth" icon="people" message={INVITATION_MESSAGE}>
      <Screen
        title="Join a booth"
        footer={<Button label="Join the booth" isBusy={join.isPending} onPress={join.run} />}
      >
        <EmptyState icon="people" title="There's a seat for you" message={INVITATION_MESSAGE} />
        <ErrorNotice error={join.error} />
      </Screen>
    </SignInGate>
  );
}
