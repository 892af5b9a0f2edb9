import { useState } from 'react';
import { useServerNow } from '../../lib/hooks/useServerNow';
import { getKindLabel, joinDetails } from '../../lib/labels';
import { useLatestScans } from '../../lib/queries/door';
import { useWorkingEvent } from '../../lib/workspaces';
import { TURN_AWAY_WINDOW_MS } from '../../rules/door';
import { formatTime, SECOND_MS } from '../../rules/time';
import { Button, Card, QueryList, Row } from '../ui';
import { FollowUpSheet } from './EntryResult';

export function LatestScans() {
  const scansQuery = useLatestScans(useWorkingEvent().id);
  const now = useServerNow(10 * SECOND_MS);
  const [followUp, setFollowUp] = useState(null);
  return (
    <>
      <QueryList
        query={scansQuery}
        renderItem={({ id, accepted, name, kind, message, createdAt }) => (
          <Card>
            <Row
              icon={accepted ? 'checkmark-circle' : 'close-circle'}
              tone={accepted ? 'green' : 'red'}
              title={name ?? message}
              subtitle={joinDetails(
                formatTime(createdAt),
                kind && getKindLabel(kind),
                name && message,
              )}
            >
              {accepted && now - Date.parse(createdAt) < TURN_AWAY_WINDOW_MS && (
                <Button
                  variant="dangerOutlined"
                  isCompact
                  label="Turn away"
                  onPress={() =>
                    setFollowUp({ type: 'turnAway', scanId: id, name: name ?? 'this guest' })
                  }
                />
              )}
            </Row>
          </Card>
        )}
        empty={{
          icon: 'scan',
          title: 'No scans yet',
          message: 'Scans from every door appear here, refusals included.',
        }}
      />
      {followUp && <FollowUpSheet followUp={followUp} onClose={() => setFollowUp(null)} />}
    </>
  );
}
