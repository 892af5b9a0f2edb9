import { VenueHandover } from '../../components/account/VenueHandover';
import { SignInGate } from '../../components/shell/SignInGate';
import { ConfirmButton, Notice, QueryScreen, Screen, Text } from '../../components/ui';
import { api } from '../../lib/api';
import { useApp } from '../../lib/AppContext';
import { resetTo } from '../../lib/navigation';
import { useDeletionPreview } from '../../lib/queries/account';
import { formatCount } from '../../rules/text';

function DeletionSummary({ preview: { unusedPassCount, openBookingCount, solelyManagedVenues } }) {
  const { session } = useApp();
  const dialog = {
    title: 'Delete your account?',
    message: "This can't be undone.",
    confirmLabel: 'Delete',
    successMessage: 'Your account has been deleted.',
    onConfirm: () => api.account.delete().then(session.signOut),
    onSuccess: () => resetTo('/'),
  };
  return (
    <Screen
      title="Delete account"
      footer={
        <ConfirmButton
          variant="danger"
          label="Delete my account"
          disabled={solelyManagedVenues.length > 0}
          dialog={dialog}
        />
      }
    >
      <Text>
        We remove your name, e-mail, phone and date of birth, sign you out everywhere and take you
        out of any line. Payment records stay, without your name. Refunds that are on their way
        still arrive.
      </Text>
      {unusedPassCount > 0 && (
        <Notice tone="amber">{`You have ${formatCount(unusedPassCount, 'unused pass', 'unused passes')}, which you will lose without a refund.`}</Notice>
      )}
      {openBookingCount > 0 && (
        <Notice tone="amber">{`You have ${formatCount(openBookingCount, 'open table booking')}, which you will lose without a refund.`}</Notice>
      )}
      {solelyManagedVenues.map((venue) => (
        <VenueHandover key={venue.id} venue={venue} />
      ))}
    </Screen>
  );
}

export default function DeleteAccountScreen() {
  const previewQuery = useDeletionPreview();
  return (
    <SignInGate title="Delete account">
      <QueryScreen title="Delete account" query={previewQuery}>
        {(preview) => <DeletionSummary preview={preview} />}
      </QueryScreen>
    </SignInGate>
  );
}
