import { changeQuantity, getLineKey } from '../../lib/basket';
import { formatMoney } from '../../rules/money';
import { formatItemName, MAX_ITEM_QUANTITY } from '../../rules/orders';
import { Field, Row, SegmentedControl, Stepper } from '../ui';

const TIP_OPTIONS = [0, 10, 15, 20].map((value) => ({
  value,
  label: value === 0 ? 'None' : `${value}%`,
}));

export function BasketLines({ lines, currency, onChange }) {
  return lines.map((line) => (
    <Row
      key={getLineKey(line)}
      title={formatItemName(line)}
      subtitle={`${formatMoney(line.unitPrice, currency)} each`}
    >
      <Stepper
        label={formatItemName(line)}
        value={line.qty}
        minimum={0}
        maximum={MAX_ITEM_QUANTITY}
        onChange={(qty) => onChange(changeQuantity(lines, line, qty - line.qty))}
      />
    </Row>
  ));
}

export function TipPicker({ value, onChange }) {
  return (
    <Field label="Tip">
      <SegmentedControl label="Tip" options={TIP_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
