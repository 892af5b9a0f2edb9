import { useLocalSearchParams } from 'expo-router';
import { ReceiptCard, toReceiptDocument } from '../../components/shared/Receipts';
import { SignInGate } from '../../components/shell/SignInGate';
import { Button, ButtonRow, QueryView, Screen } from '../../components/ui';
import { printHtml } from '../../lib/device/print';
import { shareText } from '../../lib/device/share';
import { useAction } from '../../lib/hooks/useAction';
import { useShareAction } from '../../lib/hooks/useSharing';
import { renderDocumentHtml, renderDocumentText } from '../../lib/printableDocument';
import { useReceipt } from '../../lib/queries/sales';

function ReceiptActions({ receipt }) {
  const receiptDocument = toReceiptDocument(receipt);
  const print = useAction(() => printHtml(renderDocumentHtml(receiptDocument)));
  const share = useShareAction(() => shareText(renderDocumentText(receiptDocument)));
  return (
    <ButtonRow>
      <Button variant="secondary" icon="print-outline" label="Print" onPress={print.run} />
      <Button icon="share-outline" label="Share" onPress={share.run} />
    </ButtonRow>
  );
}

export default function ReceiptScreen() {
  const receiptQuery = useReceipt(useLocalSearchParams().id);
  return (
    <SignInGate title="Receipt">
      <Screen
        title="Receipt"
        footer={receiptQuery.data && <ReceiptActions receipt={receiptQuery.data} />}
      >
        <QueryView query={receiptQuery}>{(receipt) => <ReceiptCard receipt={receipt} />}</QueryView>
      </Screen>
    </SignInGate>
  );
}
