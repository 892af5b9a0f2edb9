import { EmptyState, Screen } from '../components/ui';
import { resetTo } from '../lib/navigation';

export default function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass"
        title="There's nothing here"
        message="The link may be incomplete or out of date."
        action={{ label: "See what's on tonight", onPress: () => resetTo('/') }}
      />
    </Screen>
  );
}
