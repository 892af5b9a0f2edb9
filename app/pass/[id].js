import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Notice, SegmentedControl, toOptions } from '../../components/ui';
import { SendPassButton } from '../../components/wallet/SendPassButton';
import { Ticket } from '../../components/wallet/Ticket';
import { WalletItemScreen } from '../../components/wallet/WalletItemScreen';
import { getPassBadge } from '../../lib/labels';
import { PASS_KINDS } from '../../rules/passKinds';
import { formatCount } from '../../rules/text';
import { formatTime } from '../../rules/time';

const CODE_TYPE_OPTIONS = toOptions({ entry: 'Entry', comp: 'Drink token' });

function describeClosedPass(pass) {
  if (pass.status === 'refunded') return 'This pass was refunded to whoever paid.';
  if (pass.status === 'void') return 'The venue voided this pass.';
  return pass.scannedAt && `Checked in at ${formatTime(pass.scannedAt)}.`;
}

function PassTicket({ pass }) {
  const [codeType, setCodeType] = useState('entry');
  const isValid = pass.status === 'active' || pass.status === 'used';
  const hasActions = isValid && pass.event.status === 'published';
  const hasToken = isValid && pass.compQr !== undefined;
  const closedMessage = describeClosedPass(pass);
  const compBadge = {
    icon: 'wine',
    tone: pass.compsRemaining > 0 ? 'green' : 'muted',
    label: `${formatCount(pass.compsRemaining, 'drink')} left`,
  };

  return (
    <>
      {hasToken && (
        <SegmentedControl
          label="Code to show"
          options={CODE_TYPE_OPTIONS}
          value={codeType}
          onChange={setCodeType}
        />
      )}
      {hasToken && codeType === 'comp' ? (
        <Ticket
          event={pass.event}
          label="Drink token"
          badge={compBadge}
          qr={pass.compQr}
          code={pass.compCode}
          caption="Show this at the bar"
        />
      ) : (
        <Ticket
          event={pass.event}
          label={`${PASS_KINDS[pass.kind].label} pass`}
          badge={getPassBadge(pass)}
          qr={isValid ? pass.qr : undefined}
          code={pass.code}
          caption={closedMessage ?? 'Show this at the door'}
        />
      )}
      {hasActions && pass.hasTransferLink && (
        <Notice>You sent this pass. It stays yours until your friend claims it.</Notice>
      )}
      {hasActions && pass.status === 'used' && (
        <Button icon="wine" label="Order a drink" onPress={() => router.dismissTo('/order')} />
      )}
      {hasActions && <SendPassButton pass={pass} />}
    </>
  );
}

export default function PassScreen() {
  return (
    <WalletItemScreen title="Your pass" listName="passes">
      {(pass) => <PassTicket pass={pass} />}
    </WalletItemScreen>
  );
}
