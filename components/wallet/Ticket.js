import { View } from 'react-native';
import { useCopyAction } from '../../lib/hooks/useSharing';
import { EventBanner } from '../shared/EventBanner';
import { QrCode } from '../shared/QrCode';
import { Badge, IconButton, IconLine, Row, Text } from '../ui';

function TearLine() {
  return (
    <View className="-mx-2.5 flex-row items-center gap-1">
      <View className="h-5 w-5 rounded-full bg-page" />
      {/* Phones draw a dashed border only on all four sides, so three of them are clipped. */}
      <View className="h-px flex-1 overflow-hidden">
        <View className="h-2 border border-dashed border-strong" />
      </View>
      <View className="h-5 w-5 rounded-full bg-page" />
    </View>
  );
}

/** Without `qr`, the ticket shows only its state. */
export function Ticket({ event, label, badge, qr, code, caption }) {
  const copy = useCopyAction();
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      <EventBanner event={event} isRounded={false} />
      <View className="gap-3 p-4">
        <Row title={label} subtitle={caption}>
          <Badge {...badge} />
        </Row>
        {qr && (
          <>
            <QrCode value={qr} label={`${label} QR code`} />
            <View className="flex-row items-center justify-center rounded-md bg-raised py-1 pl-2">
              <Text variant="code" selectable>{`${code.slice(0, 4)}-${code.slice(4)}`}</Text>
              <IconButton
                variant="link"
                label="Copy code"
                icon="copy-outline"
                onPress={() => copy.run(code)}
              />
            </View>
          </>
        )}
      </View>
      <TearLine />
      <View className="px-4 pb-4 pt-2">
        <IconLine icon="location">{`${event.venueName}, ${event.addressText}`}</IconLine>
      </View>
    </View>
  );
}
