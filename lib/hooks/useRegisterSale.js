import { useState } from 'react';
import { calculatePercentage } from '../../rules/money';
import { api } from '../api';
import { useServices } from '../AppContext';
import { calculateSubtotal, changeQuantity, repriceLines } from '../basket';
import { useToast } from '../ToastContext';
import { useWorkingEvent } from '../workspaces';
import { usePayment } from './usePayment';

const EMPTY_SALE = { lines: [], tipPercent: 0 };

/** The sale that is being rung up. It cannot be edited while it is being paid. */
export function useRegisterSale(menuItems = []) {
  const { cardReader } = useServices();
  const eventId = useWorkingEvent().id;
  const showToast = useToast();
  const [sale, setSale] = useState(EMPTY_SALE);
  const lines = repriceLines(sale.lines, menuItems);
  const subtotal = calculateSubtotal(lines);
  const tip = calculatePercentage(subtotal, sale.tipPercent);
  const total = subtotal + tip;

  const payment = usePayment({
    paymentKey: 'register',
    provider: cardReader,
    isReusable: true,
    onFulfilled() {
      showToast('Sale complete');
      setSale(EMPTY_SALE);
    },
  });

  function editSale(changes) {
    if (payment.isLocked) return;
    payment.reset();
    setSale({ ...sale, ...changes });
  }

  function startNextSale() {
    payment.reset();
    setSale(EMPTY_SALE);
  }

  return {
    lines,
    total,
    tipPercent: sale.tipPercent,
    payment: { ...payment, reset: startNextSale },
    addLine: (line) => editSale({ lines: changeQuantity(lines, line, 1) }),
    setLines: (newLines) => editSale({ lines: newLines }),
    setTipPercent: (tipPercent) => editSale({ tipPercent }),
    clearSale: () => editSale(EMPTY_SALE),
    takePayment: (tender) =>
      payment.startPayment(() =>
        api.quotes.createForRegister(eventId, { items: lines, tip, tender, expectedTotal: total }),
      ),
  };
}
