import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';
import { Button, ConfirmDialog } from '../ui';

function describeCancellation({ peopleCount, refundAmount, usedPassCount }, currency) {
  const refunds = `This refunds ${formatMoney(refundAmount, currency)} and tells ${formatCount(peopleCount, 'person', 'people')}. It can't be undone.`;
  if (usedPassCount === 0) return refunds;
  return `${refunds} It leaves out ${formatCount(usedPassCount, 'used pass', 'used passes')}, which you can refund under Sales.`;
}

export function CancelEventButton({ event }) {
  const preview = useAction(() => api.events.previewCancellation(event.id));
  return (
    <>
      <Button
        variant="dangerOutlined"
        label="Cancel event"
        isBusy={preview.isPending}
        onPress={preview.run}
      />
      {preview.result && (
        <ConfirmDialog
          title={`Cancel ${event.title}?`}
          message={describeCancellation(preview.result, event.currency)}
          confirmLabel="Cancel and refund"
          cancelLabel="Keep it"
          successMessage="Event cancelled"
          onConfirm={() => api.events.cancel(event.id)}
          onClose={preview.reset}
        />
      )}
    </>
  );
}
