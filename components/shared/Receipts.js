import { View } from 'react-native';
import { joinDetails } from '../../lib/labels';
import { formatMoney } from '../../rules/money';
import { listReceiptRows } from '../../rules/receipts';
import { formatDateTime, formatDateWithYear, formatTime } from '../../rules/time';
import { AmountRows, Card, Row, Text } from '../ui';

const TILE_BY_REF_TYPE = {
  pass: { icon: 'ticket', tone: 'accent' },
  table: { icon: 'people', tone: 'violet' },
  order: { icon: 'wine', tone: 'blue' },
};

export function toReceiptDocument(receipt) {
  return {
    title: receipt.venueName,
    introLines: [
      receipt.addressText,
      receipt.eventTitle,
      joinDetails(
        `Receipt ${receipt.receiptNumber}`,
        `${formatDateWithYear(receipt.issuedAt)}, ${formatTime(receipt.issuedAt)}`,
      ),
    ],
    sections: [{ rows: listReceiptRows(receipt) }],
  };
}

export function ReceiptCard({ receipt }) {
  const { title, introLines, sections } = toReceiptDocument(receipt);
  return (
    <Card>
      <View className="items-center border-b border-strong pb-3">
        <Text variant="display" className="text-center">
          {title}
        </Text>
        <Text variant="meta" tone="muted" className="text-center">
          {introLines.join('\n')}
        </Text>
      </View>
      <AmountRows rows={sections[0].rows} />
    </Card>
  );
}

export function ReceiptRow({ receipt, detail, onPress }) {
  const { lines, amount, refundedAmount, currency } = receipt;
  return (
    <Card onPress={onPress}>
      <Row
        {...TILE_BY_REF_TYPE[receipt.refType]}
        title={lines.map((line) => `${line.quantity} × ${line.name}`).join(', ')}
        subtitle={joinDetails(detail, formatDateTime(receipt.issuedAt))}
      >
        <View className="items-end">
          <Text variant="card">{formatMoney(amount, currency)}</Text>
          {refundedAmount > 0 && (
            <Text variant="tiny" tone="amber">
              {refundedAmount === amount ? 'Refunded' : 'Part refunded'}
            </Text>
          )}
        </View>
      </Row>
    </Card>
  );
}
