import { useState } from 'react';
import { ScrollView } from 'react-native';
import { api } from '../../lib/api';
import { useServices } from '../../lib/AppContext';
import { usePayment } from '../../lib/hooks/usePayment';
import { useDoorPrice } from '../../lib/queries/door';
import { useWorkingEvent, useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';
import { MAX_PARTY_SIZE } from '../../rules/waitlist';
import { TenderButtons } from '../station/TenderButtons';
import { BalanceCard, Button, Card, Column, EmptyState, QueryView, Row, Stepper } from '../ui';
import { DoorPassSheet } from './DoorPassSheet';
import { OverrideSwitch, useExceedsCapacity } from './OverrideSwitch';

function LastSaleCard({ paymentId }) {
  const [isShowingPass, setIsShowingPass] = useState(false);
  return (
    <Card role="status" stripeTone="green">
      <Row icon="checkmark-circle" tone="green" title="Paid and admitted" subtitle="Last sale">
        <Button
          variant="secondary"
          isCompact
          label="Door pass"
          onPress={() => setIsShowingPass(true)}
        />
      </Row>
      {isShowingPass && (
        <DoorPassSheet originId={paymentId} onClose={() => setIsShowingPass(false)} />
      )}
    </Card>
  );
}

function DoorSaleForm({ unitPrice, lastPaymentId, onSold }) {
  const { cardReader } = useServices();
  const { currency } = useWorkspace();
  const eventId = useWorkingEvent().id;
  const [quantity, setQuantity] = useState(1);
  const [override, setOverride] = useState(false);
  const payment = usePayment({
    paymentKey: 'door-sale',
    provider: cardReader,
    onFulfilled: onSold,
  });
  const exceedsCapacity = useExceedsCapacity(quantity);
  const total = quantity * unitPrice;
  const sellEntry = (tender) =>
    payment.startPayment(() =>
      api.quotes.createForDoor(eventId, { quantity, tender, override, expectedTotal: total }),
    );
  return (
    <>
      <BalanceCard label="Entry at the door" value={formatMoney(total, currency)} />
      <Row title="People" subtitle={`${formatMoney(unitPrice, currency)} each`}>
        <Stepper
          label="people"
          value={quantity}
          maximum={MAX_PARTY_SIZE}
          disabled={payment.isLocked}
          onChange={setQuantity}
        />
      </Row>
      {exceedsCapacity && <OverrideSwitch value={override} onChange={setOverride} />}
      <TenderButtons
        payment={payment}
        total={total}
        disabled={exceedsCapacity && !override}
        onTender={sellEntry}
      />
      {!payment.isLocked && !payment.errorMessage && lastPaymentId && (
        <LastSaleCard paymentId={lastPaymentId} />
      )}
    </>
  );
}

export function DoorSale() {
  const priceQuery = useDoorPrice(useWorkingEvent().id);
  const [lastPaymentId, setLastPaymentId] = useState(null);
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <Column className="gap-4 p-4">
        <QueryView query={priceQuery}>
          {({ price }) =>
            price === null ? (
              <EmptyState
                icon="pricetag"
                title="No door price"
                message="A manager can set one on the event, or add a Cover pass."
              />
            ) : (
              <DoorSaleForm
                key={lastPaymentId}
                unitPrice={price}
                lastPaymentId={lastPaymentId}
                onSold={({ paymentId }) => setLastPaymentId(paymentId)}
              />
            )
          }
        </QueryView>
      </Column>
    </ScrollView>
  );
}
