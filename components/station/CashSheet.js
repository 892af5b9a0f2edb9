import { useForm, useWatch } from 'react-hook-form';
import { useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';
import { FormMoney } from '../form';
import { BalanceCard, Button, Chips, Sheet } from '../ui';

// In minor units, which gives usual banknotes for currencies with and without decimals.
const DENOMINATIONS = [500, 1000, 2000, 5000, 10_000];

function listLikelyAmounts(total) {
  return [
    ...new Set([
      total,
      ...DENOMINATIONS.map((denomination) => Math.ceil(total / denomination) * denomination),
    ]),
  ].sort((first, second) => first - second);
}

export function CashSheet({ total, onConfirm, onClose }) {
  const { currency } = useWorkspace();
  const form = useForm({ defaultValues: { received: total } });
  const received = useWatch({ control: form.control, name: 'received' }) || 0;
  const isEnough = received >= total;

  function confirmCash() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={`Cash: ${formatMoney(total, currency)}`}
      onClose={onClose}
      footer={<Button label="Cash taken" hasCooldown disabled={!isEnough} onPress={confirmCash} />}
    >
      <BalanceCard
        label={isEnough ? 'Change due' : 'Still to pay'}
        value={formatMoney(Math.abs(received - total), currency)}
      />
      <Chips
        label="Usual amounts"
        options={listLikelyAmounts(total).map((value) => ({
          value,
          label: formatMoney(value, currency),
        }))}
        value={received}
        onChange={(amount) => form.setValue('received', amount)}
      />
      <FormMoney form={form} name="received" label="Cash received" currency={currency} />
    </Sheet>
  );
}
