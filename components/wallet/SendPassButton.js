import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { ShareLinkSheet } from '../shared/ShareLink';
import { Button, ButtonRow } from '../ui';

export function SendPassButton({ pass }) {
  const send = useAction(() => api.passes.createTransfer(pass.id));
  const withdraw = useAction(() => api.passes.withdrawTransfer(pass.id), {
    successMessage: 'That link no longer works.',
  });
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="paper-plane-outline"
          label={pass.hasTransferLink ? 'Show link' : 'Send to a friend'}
          isBusy={send.isPending}
          onPress={send.run}
        />
        {pass.hasTransferLink && (
          <Button
            variant="dangerOutlined"
            label="Take it back"
            isBusy={withdraw.isPending}
            onPress={withdraw.run}
          />
        )}
      </ButtonRow>
      {send.result && (
        <ShareLinkSheet
          title="Send this pass"
          message="Whoever claims this link gets the pass, and your QR code stops working."
          url={send.result.url}
          onClose={send.reset}
        />
      )}
    </>
  );
}
