import { useLocalSearchParams } from 'expo-router';
import { LedgerList } from '../../../components/promoter/LedgerList';
import { QueryScreen, Screen } from '../../../components/ui';
import { useAssignment } from '../../../lib/queries/promoters';

export default function PromoterLedgerScreen() {
  return (
    <QueryScreen title="Ledger" query={useAssignment(useLocalSearchParams().id)}>
      {(assignment) => (
        <Screen title="Ledger" subtitle={assignment.event.title} isScrollable={false}>
          <LedgerList assignment={assignment} />
        </Screen>
      )}
    </QueryScreen>
  );
}
