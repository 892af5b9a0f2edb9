import { Button, Notice } from '../ui';

/** A payment's error, or that it is being confirmed. With `canSkip`, staff may move on meanwhile. */
export function PaymentStatus({ payment, canSkip }) {
  if (payment.errorMessage) return <Notice tone="red">{payment.errorMessage}</Notice>;
  if (!payment.isDelayed) return null;
  return (
    <>
      <Notice icon="time">
        {canSkip
          ? "Still confirming. Don't charge again: this sale is recorded as soon as the server answers."
          : "Still confirming. Don't pay again: this either goes through or is refunded."}
      </Notice>
      {canSkip && (
        <Button variant="secondary" isCompact label="Start the next sale" onPress={payment.reset} />
      )}
    </>
  );
}
