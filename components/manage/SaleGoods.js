import { useState } from 'react';
import { api } from '../../lib/api';
import {
  BOOKING_BADGES,
  getKindLabel,
  getOrderBadge,
  joinDetails,
  PASS_BADGES,
} from '../../lib/labels';
import { formatMoney } from '../../rules/money';
import { formatCount } from '../../rules/text';
import { ReasonSheet } from '../form';
import { Badge, Button, ButtonRow, Card, Row } from '../ui';

const REASON_SUGGESTIONS = ['Guest asked', 'Bought twice', 'Our mistake', 'Suspected fraud'];

function ReasonButton({ label, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="dangerOutlined" isCompact label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={label}
          submitLabel="Confirm"
          successMessage="Done"
          suggestions={REASON_SUGGESTIONS}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}

function GoodsCard({ badge, children, ...row }) {
  return (
    <Card stripeTone={badge.tone}>
      <Row {...row}>
        <Badge {...badge} />
      </Row>
      {children}
    </Card>
  );
}

function describeRefund(amount, { tender, currency }) {
  const money = formatMoney(amount, currency);
  return tender === 'cash' ? `Hand back ${money} in cash.` : `${money} goes back to whoever paid.`;
}

function PassGoods({ pass, sale }) {
  const takenCount = pass.compDrinks - pass.compsRemaining;
  const compWarning =
    takenCount > 0 && `${formatCount(takenCount, 'complimentary drink')} already taken.`;
  const message = [
    describeRefund(pass.pricePaid + pass.fee, sale),
    pass.status === 'used' && 'This pass has been used.',
    compWarning,
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <GoodsCard
      icon="ticket"
      title={`${getKindLabel(pass.kind)} pass`}
      subtitle={joinDetails(pass.holderName, compWarning)}
      badge={PASS_BADGES[pass.status]}
    >
      {(pass.status === 'active' || pass.status === 'used') && (
        <ButtonRow>
          <ReasonButton
            label="Void pass"
            message="The pass stops working and nothing is refunded."
            onSubmit={(reason) => api.passes.void(pass.id, reason)}
          />
          <ReasonButton
            label="Refund pass"
            message={message}
            onSubmit={(reason) => api.passes.refund(pass.id, reason)}
          />
        </ButtonRow>
      )}
    </GoodsCard>
  );
}

/** What a sale bought, each with the ways to take it back. */
export function SaleGoods({ sale }) {
  const { passes, order, booking } = sale;
  return (
    <>
      {passes.map((pass) => (
        <PassGoods key={pass.id} pass={pass} sale={sale} />
      ))}
      {order && (
        <GoodsCard
          icon="wine"
          title={`Order ${order.pickupCode}`}
          subtitle={order.cancelReason}
          badge={getOrderBadge(order)}
        >
          {!order.cancelReason && (
            <ReasonButton
              label="Refund order"
              message={
                describeRefund(order.total - order.credit, sale) +
                (order.credit > 0 ? ' The table gets its credit back.' : '')
              }
              onSubmit={(reason) => api.orders.refund(order.id, reason)}
            />
          )}
        </GoodsCard>
      )}
      {booking && (
        <GoodsCard
          icon="people"
          title={booking.tableLabel}
          subtitle={`Party of ${booking.partySize}`}
          badge={BOOKING_BADGES[booking.status]}
        >
          {booking.status !== 'refunded' && (
            <ReasonButton
              label="Refund booking"
              message={`${describeRefund(booking.credit, sale)} Unserved booth orders are refunded too.`}
              onSubmit={(reason) => api.bookings.refund(booking.id, reason)}
            />
          )}
        </GoodsCard>
      )}
    </>
  );
}
