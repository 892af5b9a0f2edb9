import { useState } from 'react';
import { View } from 'react-native';
import { api } from '../../lib/api';
import { useScanner } from '../../lib/hooks/useScanner';
import { useSearchText } from '../../lib/hooks/useSearchText';
import { getKindLabel, joinDetails, PASS_BADGES } from '../../lib/labels';
import { usePassSearch } from '../../lib/queries/door';
import { useWorkingEvent } from '../../lib/workspaces';
import { Badge, Button, Card, QueryList, Row, SearchBar } from '../ui';
import { EntryResult, FollowUpSheet } from './EntryResult';

export function PassFinder() {
  const { searchText, inputProps } = useSearchText();
  const searchQuery = usePassSearch(useWorkingEvent().id, searchText);
  const scanner = useScanner(({ code: passId, ...attempt }) => api.door.admitPass(passId, attempt));
  const [followUp, setFollowUp] = useState(null);
  return (
    <View className="flex-1">
      <View className="px-4 pt-2">
        <SearchBar label="Name or e-mail" {...inputProps} />
      </View>
      <QueryList
        query={searchQuery}
        items={searchText ? searchQuery.data : []}
        renderItem={(pass) => (
          <Card>
            <Row
              title={pass.name}
              subtitle={joinDetails(getKindLabel(pass.kind), pass.maskedEmail)}
            >
              {pass.status === 'active' ? (
                <Button
                  isCompact
                  label="Admit"
                  hasCooldown
                  disabled={scanner.isPending}
                  onPress={() => scanner.scanCode({ code: pass.id })}
                />
              ) : (
                <Badge {...PASS_BADGES[pass.status]} />
              )}
            </Row>
          </Card>
        )}
        empty={{
          icon: 'battery-dead',
          title: searchText ? 'No pass found' : 'Phone dead?',
          message: 'Search by name or whole e-mail address, and check their ID.',
        }}
      />
      {scanner.result && (
        <EntryResult scanner={scanner} onFollowUp={setFollowUp} onDismiss={scanner.clearResult} />
      )}
      {followUp && (
        <FollowUpSheet
          followUp={followUp}
          onTurnedAway={scanner.clearResult}
          onClose={() => setFollowUp(null)}
        />
      )}
    </View>
  );
}
