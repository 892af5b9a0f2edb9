import { useLocalSearchParams } from 'expo-router';
import { EventBanner } from '../../components/shared/EventBanner';
import { Button, ErrorNotice, Notice, QueryView, Row, Screen } from '../../components/ui';
import { api } from '../../lib/api';
import { useIsSignedIn } from '../../lib/AppContext';
import { useAction } from '../../lib/hooks/useAction';
import { PASS_KIND_ICONS } from '../../lib/labels';
import { resetTo, useOpenSignIn } from '../../lib/navigation';
import { useTransferPreview } from '../../lib/queries/account';
import { PASS_KINDS } from '../../rules/passKinds';

export default function ClaimPassScreen() {
  const { code } = useLocalSearchParams();
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();
  const previewQuery = useTransferPreview(code);
  const claim = useAction(() => api.passes.claim(code), {
    successMessage: 'The pass is yours.',
    showsErrorInline: true,
    onSuccess: () => resetTo('/wallet'),
  });

  const footer = isSignedIn ? (
    <Button label="Claim this pass" isBusy={claim.isPending} onPress={claim.run} />
  ) : (
    <Button label="Sign in to claim" onPress={openSignIn} />
  );
  return (
    <Screen title="A pass for you" footer={previewQuery.data && footer}>
      <QueryView query={previewQuery}>
        {({ event, kind, status }) => (
          <>
            <EventBanner event={event} />
            <Row
              icon={PASS_KIND_ICONS[kind]}
              title={`${PASS_KINDS[kind].label} pass`}
              subtitle={PASS_KINDS[kind].description}
            />
            {status === 'used' && (
              <Notice tone="amber">
                This pass has already been through the door. It lets you order inside, but admits
                nobody.
              </Notice>
            )}
            <ErrorNotice error={claim.error} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
