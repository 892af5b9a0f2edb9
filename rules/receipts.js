import { formatMoney } from './money.js';

function formatRows(rows, currency) {
  return rows.map(({ label, amount }) => ({ label, value: formatMoney(amount, currency) }));
}

/** The `{ label, value }` rows above the total of a quote or a receipt. */
export function listChargeRows({ lines, fees, tip, credit, currency }) {
  const itemRows = lines.map(({ name, quantity, unitPrice }) => ({
    label: `${quantity} × ${name}`,
    amount: quantity * unitPrice,
  }));
  const adjustmentRows = [
    { label: 'Fees', amount: fees },
    { label: 'Tip', amount: tip },
    { label: 'Table credit', amount: -credit },
  ];
  return formatRows([...itemRows, ...adjustmentRows.filter((row) => row.amount !== 0)], currency);
}

/** Every row of a receipt, the same on screen, on paper and in e-mail. */
export function listReceiptRows(receipt) {
  const { amount, tender, tax, taxPct, refunds, currency } = receipt;
  const footerRows = [
    ...(tax > 0 ? [{ label: `Includes ${taxPct}% tax`, amount: tax }] : []),
    ...refunds.map((refund) => ({
      label: `${refund.status === 'succeeded' ? 'Refunded' : 'Refund on its way'}: ${refund.reason}`,
      amount: -refund.amount,
    })),
  ];
  return [
    ...listChargeRows(receipt),
    {
      label: amount > 0 ? `Total, paid by ${tender}` : 'Total',
      value: formatMoney(amount, currency),
      isTotal: true,
    },
    ...formatRows(footerRows, currency),
  ];
}
