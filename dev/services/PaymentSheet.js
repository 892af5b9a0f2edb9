import axios from 'axios';
import { BalanceCard, Button, ButtonRow, Sheet } from '../../components/ui';
import { useStoreValue } from '../../lib/AppContext';
import { createStore } from '../../lib/createStore';
import { formatMoney } from '../../rules/money';

const sheetStore = createStore({ request: null });

function askForDecision(details) {
  return new Promise((resolve) => {
    function resolveDecision(decision) {
      sheetStore.setState({ request: null });
      resolve(decision);
    }
    sheetStore.setState({ request: { ...details, resolveDecision } });
  });
}

/** A billing or card-reader adapter that charges the dev desk's ledger when the tester approves. */
export function createSheetBilling(serverUrl, title) {
  const ledger = axios.create({ baseURL: `${serverUrl}/dev/billing` });
  return {
    async purchase(productRef, quoteId) {
      const { data: product } = await ledger.get(`/products/${productRef}`);
      const decision = await askForDecision({ title, ...product });
      if (decision !== 'approved') return { status: decision, providerRef: null };
      return (await ledger.post('/purchase', { productRef, quoteId })).data;
    },
  };
}

export function PaymentSheet() {
  const request = useStoreValue(sheetStore, 'request');
  if (!request) return null;
  const { title, amount, currency, description, resolveDecision } = request;
  const footer = (
    <ButtonRow>
      <Button
        variant="dangerOutlined"
        label="Decline card"
        onPress={() => resolveDecision('failed')}
      />
      <Button label="Approve" onPress={() => resolveDecision('approved')} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={footer} onClose={() => resolveDecision('cancelled')}>
      <BalanceCard
        label="No real money moves"
        value={formatMoney(amount, currency)}
        caption={description}
      />
    </Sheet>
  );
}
