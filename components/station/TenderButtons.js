import { useState } from 'react';
import { PaymentStatus } from '../checkout/PaymentStatus';
import { Button, ButtonRow } from '../ui';
import { CashSheet } from './CashSheet';

/** Calls `onTender` with card, or with cash once the change has been worked out. */
export function TenderButtons({ payment, total, disabled, onTender }) {
  const [isTakingCash, setIsTakingCash] = useState(false);
  return (
    <>
      <PaymentStatus payment={payment} canSkip />
      {payment.isLocked ? (
        <Button label={payment.isConfirming ? 'Confirming payment' : 'Taking payment'} isBusy />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="cash-outline"
            label="Cash"
            disabled={disabled}
            onPress={() => setIsTakingCash(true)}
          />
          <Button icon="card" label="Card" disabled={disabled} onPress={() => onTender('card')} />
        </ButtonRow>
      )}
      {isTakingCash && (
        <CashSheet
          total={total}
          onConfirm={() => onTender('cash')}
          onClose={() => setIsTakingCash(false)}
        />
      )}
    </>
  );
}
