import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { api } from '../../lib/api';
import { getServerNow } from '../../lib/api/client';
import { useIsSignedIn, usePreference } from '../../lib/AppContext';
import { removeOrderedItems } from '../../lib/basket';
import { LAUNCH_ID, outcomeListeners, usePendingPayments } from '../../lib/pendingPayments';
import { useToast } from '../../lib/ToastContext';
import { MINUTE_MS } from '../../rules/time';

const CONFIRM_INTERVAL_MS = 2000;
// The server refunds a charge that it learns of later than this.
const CONFIRM_TIMEOUT_MS = 31 * MINUTE_MS;
const TIMED_OUT_OUTCOME = {
  status: 'failed',
  message: "The payment couldn't be confirmed. If it was charged, it will be refunded.",
};

async function requestOutcome({ quoteId, providerRef, startedAt }) {
  try {
    const outcome = await api.quotes.confirm(quoteId, providerRef);
    const hasTimedOut =
      outcome.status === 'pending' && getServerNow() - startedAt > CONFIRM_TIMEOUT_MS;
    return hasTimedOut ? TIMED_OUT_OUTCOME : outcome;
  } catch (error) {
    // Any other failure may pass, and says nothing about the charge.
    if (error.status === 403 || error.status === 404)
      return { status: 'failed', message: error.message };
    throw error;
  }
}

function PaymentConfirmation({ paymentKey, payment }) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [, savePayment] = usePendingPayments();
  const [, setBasket] = usePreference('basket');
  const { data: outcome, isFetchedAfterMount } = useQuery({
    queryKey: ['confirm', payment.quoteId, payment.startedAt],
    queryFn: () => requestOutcome(payment),
    refetchInterval: CONFIRM_INTERVAL_MS,
    gcTime: 0,
  });

  function announceOutcome() {
    if (outcome.status === 'fulfilled') showToast('The earlier payment went through.');
    else showToast(outcome.message, 'red');
  }

  const handleReply = useEffectEvent(() => {
    if (!outcome || outcome.status === 'pending') {
      savePayment(paymentKey, { ...payment, isDelayed: true });
      return;
    }
    (outcomeListeners.get(paymentKey) ?? announceOutcome)(outcome);
    savePayment(paymentKey, undefined);
    if (outcome.order?.channel === 'app')
      setBasket((basket) => removeOrderedItems(basket, outcome.order));
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'confirm' });
  });
  useEffect(() => {
    if (isFetchedAfterMount) handleReply();
  }, [isFetchedAfterMount, outcome]);
  return null;
}

/** Confirms every stored payment, whichever screen is open. */
export function PaymentConfirmations() {
  const [paymentByKey] = usePendingPayments();
  if (!useIsSignedIn()) return null;
  return Object.entries(paymentByKey)
    .filter(([, payment]) => payment.launchId !== LAUNCH_ID)
    .map(([paymentKey, payment]) => (
      <PaymentConfirmation key={paymentKey} paymentKey={paymentKey} payment={payment} />
    ));
}
