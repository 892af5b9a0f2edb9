import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useServices } from '../../lib/AppContext';
import { usePayment } from '../../lib/hooks/usePayment';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { useEvent } from '../../lib/queries/events';
import { useQuote } from '../../lib/queries/sales';
import { useToast } from '../../lib/ToastContext';
import { formatMoney } from '../../rules/money';
import { listChargeRows } from '../../rules/receipts';
import { formatCountdown } from '../../rules/time';
import { EventBanner } from '../shared/EventBanner';
import { AmountRows, Button, Card, ErrorNotice, IconLine, PriceBar, Screen } from '../ui';
import { PaymentStatus } from './PaymentStatus';

const REQUOTE_DELAY_MS = 500;
const STALE_QUOTE_CODES = ['quote_expired', 'credit_changed'];

function getPayLabel(payment, quote) {
  if (payment.isConfirming) return 'Confirming payment';
  return quote?.total === 0 ? 'Confirm' : 'Pay';
}

/** Quotes `basket`, shows its locked price and takes the payment. `children` edit the basket. */
export function CheckoutScreen({
  eventId,
  basket,
  paymentKey,
  successMessage,
  onFulfilled,
  children,
}) {
  const { billing } = useServices();
  const showToast = useToast();
  const now = useServerNow();
  const event = useEvent(eventId).data;
  const [revision, setRevision] = useState(0);
  const basketJson = JSON.stringify(basket);
  const [quotedJson] = useDebounce(basketJson, REQUOTE_DELAY_MS);

  const payment = usePayment({
    paymentKey,
    provider: billing,
    onFulfilled(outcome) {
      showToast(successMessage);
      onFulfilled(outcome);
    },
  });
  const quoteQuery = useQuote(JSON.parse(quotedJson), { revision, enabled: !payment.isLocked });
  const quote = quoteQuery.data;
  const isQuoting = quoteQuery.isFetching || quotedJson !== basketJson;
  const remainingMs = quote ? Date.parse(quote.expiresAt) - now : null;
  const isExpired = remainingMs !== null && remainingMs <= 0;
  const needsNewQuote =
    quoteQuery.isError ||
    isExpired ||
    payment.wasRefunded ||
    STALE_QUOTE_CODES.includes(payment.errorCode);
  const total = quote ? formatMoney(quote.total, quote.currency) : '–';

  function requestNewQuote() {
    payment.reset();
    setRevision(revision + 1);
  }

  const footer = (
    <>
      {quoteQuery.error ? (
        <ErrorNotice error={quoteQuery.error} />
      ) : (
        <PaymentStatus payment={payment} />
      )}
      <PriceBar caption="Total" price={total}>
        {needsNewQuote && !payment.isLocked && !isQuoting ? (
          <Button
            variant="outlined"
            label={quoteQuery.isError ? 'Try again' : 'Get a new price'}
            onPress={requestNewQuote}
          />
        ) : (
          <Button
            icon="lock-closed"
            label={getPayLabel(payment, quote)}
            isBusy={payment.isLocked || isQuoting}
            onPress={() => payment.startPayment(() => quote)}
          />
        )}
      </PriceBar>
    </>
  );
  return (
    <Screen title="Checkout" footer={footer}>
      {event && <EventBanner event={event} />}
      <View className={`gap-4 ${payment.isLocked ? 'pointer-events-none' : ''}`}>{children}</View>
      {quote && (
        <Card>
          <AmountRows rows={listChargeRows(quote)} />
          <IconLine icon="time" tone={isExpired ? 'red' : 'muted'}>
            {isExpired
              ? 'This price has expired'
              : `Price locked for ${formatCountdown(remainingMs)}`}
          </IconLine>
        </Card>
      )}
    </Screen>
  );
}
