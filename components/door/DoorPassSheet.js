import { useDoorTransfers } from '../../lib/queries/door';
import { useWorkingEvent } from '../../lib/workspaces';
import { formatCount } from '../../rules/text';
import { QrCode } from '../shared/QrCode';
import { Notice, QueryView, Sheet, Text } from '../ui';

/** Hands a party its door passes, one QR after another as each is claimed. */
export function DoorPassSheet({ originId, onClose }) {
  const linksQuery = useDoorTransfers(useWorkingEvent().id, originId);
  return (
    <Sheet title="Door pass" onClose={onClose}>
      <QueryView query={linksQuery}>
        {(links) =>
          links.length === 0 ? (
            <Notice tone="green">Every pass of this party is on a phone.</Notice>
          ) : (
            <>
              <QrCode value={links[0].url} label="Door pass QR code" />
              <Text className="text-center">{`The guest scans this with their camera to order by phone. ${formatCount(links.length, 'pass', 'passes')} left to claim.`}</Text>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
