import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CheckoutScreen } from '../../components/checkout/CheckoutScreen';
import { AppliedPromoterCode } from '../../components/event/PromoterCode';
import { Card, Notice, Row, Stepper } from '../../components/ui';
import { usePromoterCode } from '../../lib/hooks/usePromoterCode';
import { replaceWithWallet } from '../../lib/navigation';
import { MAX_PASS_QUANTITY } from '../../rules/passKinds';

export default function PassCheckoutScreen() {
  const { eventId, passTypeId, upgradePassId } = useLocalSearchParams();
  const [promoterCode] = usePromoterCode(eventId);
  const [quantity, setQuantity] = useState(1);
  const checkoutProps = { eventId, paymentKey: passTypeId, onFulfilled: replaceWithWallet };

  if (upgradePassId) {
    return (
      <CheckoutScreen
        {...checkoutProps}
        basket={{ passTypeId, upgradePassId }}
        successMessage="Upgraded. Go straight to the door."
      >
        <Notice>
          You pay only the difference. Your Cover pass becomes this pass and keeps its QR code.
        </Notice>
      </CheckoutScreen>
    );
  }
  return (
    <CheckoutScreen
      {...checkoutProps}
      basket={{ passTypeId, quantity, promoterCode }}
      successMessage="Pass bought. Show the QR code at the door."
    >
      <Card>
        <Row title="Quantity" subtitle={`One each, up to ${MAX_PASS_QUANTITY}`}>
          <Stepper
            label="passes"
            value={quantity}
            maximum={MAX_PASS_QUANTITY}
            onChange={setQuantity}
          />
        </Row>
      </Card>
      {Boolean(promoterCode) && <AppliedPromoterCode eventId={eventId} />}
    </CheckoutScreen>
  );
}
