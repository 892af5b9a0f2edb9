import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '../api';
import { AppError, getErrorMessage, getServerNow } from '../api/client';
import { useServices } from '../AppContext';
import { LAUNCH_ID, outcomeListeners, usePendingPayments } from '../pendingPayments';
import { useAction } from './useAction';

/**
 * Checkout and purchase, for guests and staff alike; PaymentConfirmations then confirms. While a payment
 * under `paymentKey` is unconfirmed, no other can start. `startPayment` takes a function that resolves
 * to the quote, or to nothing if there is nothing to pay.
 */
export function usePayment({ paymentKey, provider, isReusable, onFulfilled }) {
  const { crashReporter } = useServices();
  const [paymentByKey, savePayment] = usePendingPayments();
  const [outcome, setOutcome] = useState(null);
  const pendingPayment = paymentByKey[paymentKey];

  const handleOutcome = useEffectEvent((newOutcome) => {
    setOutcome(newOutcome);
    if (newOutcome.status === 'fulfilled') onFulfilled(newOutcome);
  });
  useEffect(() => {
    outcomeListeners.set(paymentKey, (newOutcome) => handleOutcome(newOutcome));
    return () => outcomeListeners.delete(paymentKey);
  }, [paymentKey]);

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
      setOutcome(null);
      const quote = await getQuote();
      if (!quote) return;
      const { productRef } = await api.quotes.checkOut(quote.id);
      if (productRef && !provider) {
        throw new AppError({
          code: 'billing_unavailable',
          message: "Card payments aren't set up on this device. Nothing was charged.",
        });
      }
      const payment = { quoteId: quote.id, startedAt: getServerNow() };
      savePayment(paymentKey, { ...payment, launchId: LAUNCH_ID });
      const { status, providerRef } = productRef ? await purchaseProduct(productRef, quote.id) : {};
      savePayment(paymentKey, status === 'cancelled' ? undefined : { ...payment, providerRef });
    },
    { showsErrorInline: true },
  );

  return {
    startPayment: checkout.run,
    /** Clears the last result. An unconfirmed payment is still confirmed, in the background. */
    reset() {
      if (pendingPayment) {
        savePayment(paymentKey, undefined);
        savePayment(pendingPayment.quoteId, pendingPayment);
      }
      setOutcome(null);
      checkout.reset();
    },
    isConfirming: Boolean(pendingPayment) && !checkout.isPending,
    isDelayed: Boolean(pendingPayment?.isDelayed),
    /** It stays locked after a success, so nothing is paid for twice, unless `isReusable`. */
    isLocked:
      checkout.isPending ||
      Boolean(pendingPayment) ||
      (outcome?.status === 'fulfilled' && !isReusable),
    wasRefunded: outcome?.status === 'refunded',
    errorCode: checkout.error?.code ?? outcome?.code,
    errorMessage: checkout.error ? getErrorMessage(checkout.error) : outcome?.message,
  };
}
