import { usePreference } from './AppContext';

// A payment is stored before its provider is called and stays stored until the server reports its
// outcome, so neither leaving the screen nor a restart loses it.

/** Marks a payment whose provider is still open. After a restart it differs, and confirming resumes. */
export const LAUNCH_ID = Date.now();

/** Maps a payment key to the outcome handler of the screen that is showing that payment. */
export const outcomeListeners = new Map();

/** Returns the payments by key, and `savePayment(key, payment)`, which removes one for undefined. */
export function usePendingPayments() {
  const [paymentByKey, setPaymentByKey] = usePreference('pendingPayments');
  function savePayment(paymentKey, payment) {
    setPaymentByKey(({ [paymentKey]: _previous, ...others }) =>
      payment ? { ...others, [paymentKey]: payment } : others,
    );
  }
  return [paymentByKey, savePayment];
}
