import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { MINUTE_MS } from '../../rules/time';
import { api } from '../api';
import { AppError, getErrorMessage, getServerNow } from '../api/client';
import { usePreference, useServices } from '../AppContext';
import { useAction } from './useAction';

const CONFIRM_INTERVAL_MS = 2000;
// By then the server has delivered the goods, or will refund the charge.
const CONFIRM_TIMEOUT_MS = 31 * MINUTE_MS;

/**
 * The app's side of checkout, purchase and confirm, for guests and staff alike. A payment is stored under
 * `paymentKey` before the provider is called, so even after a restart the screen keeps confirming it
 * instead of offering to pay again. `pay` takes a function that resolves to the quote, or to null.
 */
export function usePayment({ paymentKey, provider, isReusable, onFulfilled }) {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const [pendingPayments, setPendingPayments] = usePreference('pendingPayments');
  const [attempt, setAttempt] = useState(() => {
    const savedAttempt = pendingPayments[paymentKey];
    return savedAttempt && getServerNow() - savedAttempt.startedAt < CONFIRM_TIMEOUT_MS
      ? savedAttempt
      : null;
  });

  function saveAttempt(newAttempt) {
    setPendingPayments((payments) => ({ ...payments, [paymentKey]: newAttempt }));
  }

  async function purchaseProduct(productRef, quoteId) {
    try {
      return await provider.purchase(productRef, quoteId);
    } catch (error) {
      // The card may have been charged all the same, which only confirm can tell.
      crashReporter.record(error);
      return { status: 'unknown' };
    }
  }

  const checkout = useAction(
    async (getQuote) => {
      setAttempt(null);
      const quote = await getQuote();
      if (!quote) return;
      const { productRef } = await api.quotes.checkOut(quote.id);
      if (productRef && !provider) {
        throw new AppError({
          code: 'billing_unavailable',
          message: "Card payments aren't set up on this device. Nothing was charged.",
        });
      }
      const newAttempt = { quoteId: quote.id, startedAt: getServerNow() };
      saveAttempt(newAttempt);
      const { status, providerRef } = productRef ? await purchaseProduct(productRef, quote.id) : {};
      if (status === 'cancelled') saveAttempt(undefined);
      else setAttempt({ ...newAttempt, providerRef });
    },
    { showsErrorInline: true },
  );

  const { data: reply, errorUpdateCount } = useQuery({
    queryKey: ['confirm', attempt],
    queryFn: () => api.quotes.confirm(attempt.quoteId, attempt.providerRef),
    enabled: ({ state }) => attempt !== null && (!state.data || state.data.status === 'pending'),
    refetchInterval: CONFIRM_INTERVAL_MS,
    gcTime: 0,
  });
  const outcome = reply?.status === 'pending' ? undefined : reply;

  const handleOutcome = useEffectEvent(() => {
    saveAttempt(undefined);
    queryClient.invalidateQueries();
    if (outcome.status === 'fulfilled') onFulfilled(outcome);
  });
  useEffect(() => {
    if (outcome) handleOutcome();
  }, [outcome]);

  const isConfirming = attempt !== null && !outcome;
  return {
    pay: checkout.run,
    /** Clears the last result. The server still settles a payment that was being confirmed. */
    reset() {
      saveAttempt(undefined);
      setAttempt(null);
      checkout.reset();
    },
    isConfirming,
    isDelayed: isConfirming && (reply !== undefined || errorUpdateCount > 0),
    /** It stays locked after a success, so nothing is paid for twice, unless `isReusable`. */
    isLocked:
      checkout.isPending || isConfirming || (outcome?.status === 'fulfilled' && !isReusable),
    wasRefunded: outcome?.status === 'refunded',
    errorCode: checkout.error?.code ?? outcome?.code,
    errorMessage: checkout.error ? getErrorMessage(checkout.error) : outcome?.message,
  };
}
