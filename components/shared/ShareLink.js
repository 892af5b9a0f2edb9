import { shareLink } from '../../lib/device/share';
import { useCopyAction, useShareAction } from '../../lib/hooks/useSharing';
import { Button, ButtonRow, Sheet, Text } from '../ui';
import { QrCode } from './QrCode';

export function ShareLinkButtons({ url, isCompact }) {
  const copy = useCopyAction();
  const share = useShareAction(shareLink);
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Copy link"
        isCompact={isCompact}
        onPress={() => copy.run(url)}
      />
      <Button
        icon="share-outline"
        label="Share link"
        isCompact={isCompact}
        onPress={() => share.run(url)}
      />
    </ButtonRow>
  );
}

export function ShareLinkSheet({ title, message, url, onClose }) {
  return (
    <Sheet title={title} onClose={onClose} footer={<ShareLinkButtons url={url} />}>
      <QrCode value={url} label="Link QR code" />
      <Text className="text-center">{message}</Text>
      <Text variant="meta" tone="muted" selectable className="text-center">
        {url}
      </Text>
    </Sheet>
  );
}
