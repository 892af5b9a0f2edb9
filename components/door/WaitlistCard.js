import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useAdmission } from '../../lib/hooks/useAdmission';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { formatAge, joinDetails } from '../../lib/labels';
import { formatCount } from '../../rules/text';
import { formatCountdown, MINUTE_MS } from '../../rules/time';
import { isInLine } from '../../rules/waitlist';
import { Badge, Button, ButtonRow, Card, ConfirmDialog, Row } from '../ui';

const TONE_BY_STATUS = { waiting: 'amber', called: 'green', admitted: 'blue', no_show: 'red' };

function CalledBadge({ expiresAt }) {
  return (
    <Badge
      tone="green"
      label={`Called ${formatCountdown(Date.parse(expiresAt) - useServerNow())}`}
    />
  );
}

export function WaitlistCard({ entry, onCharge, onShowDoorPass }) {
  const { id, name, status, partySize, passCount } = entry;
  const now = useServerNow(MINUTE_MS);
  const markNoShow = useAction(() => api.waitlist.markNoShow(id));
  const restore = useAction(() => api.waitlist.restore(id), { successMessage: 'Back in line' });
  // If a pass has gone since the list was loaded, the total is not 0 and the server refuses.
  const admit = useAdmission((override) =>
    api.waitlist.admit(id, { tender: 'cash', expectedTotal: 0, override }),
  );
  const tone = TONE_BY_STATUS[status];

  if (!isInLine(entry)) {
    const wasAdmitted = status === 'admitted';
    return (
      <Card role="group" aria-label={name} stripeTone={tone}>
        <Row
          title={name}
          subtitle={joinDetails(wasAdmitted ? 'Admitted' : 'No-show', `Party of ${partySize}`)}
        >
          <Button
            variant="secondary"
            isCompact
            label={wasAdmitted ? 'Door pass' : 'Put back'}
            isBusy={restore.isPending}
            onPress={wasAdmitted ? onShowDoorPass : restore.run}
          />
        </Row>
      </Card>
    );
  }
  return (
    <Card role="group" aria-label={name} stripeTone={tone}>
      <Row
        number={entry.position}
        tone={tone}
        title={name}
        subtitle={joinDetails(
          `Party of ${partySize}`,
          formatCount(passCount, 'pass', 'passes'),
          formatAge(now - Date.parse(entry.joinedAt)),
        )}
      >
        {status === 'called' && <CalledBadge expiresAt={entry.callExpiresAt} />}
      </Row>
      <ButtonRow>
        <Button
          variant="raised"
          isCompact
          label="No-show"
          hasCooldown
          isBusy={markNoShow.isPending}
          onPress={markNoShow.run}
        />
        <Button
          variant={status === 'called' ? 'primary' : 'outlined'}
          isCompact
          label="Admit"
          hasCooldown
          isBusy={admit.isPending}
          onPress={passCount >= partySize ? admit.run : onCharge}
        />
      </ButtonRow>
      {admit.overrideDialog && <ConfirmDialog {...admit.overrideDialog} />}
    </Card>
  );
}
