import { useLocalSearchParams } from 'expo-router';
import { useFullBrightness } from '../../lib/hooks/useFullBrightness';
import { resetTo } from '../../lib/navigation';
import { useWallet } from '../../lib/queries/account';
import { SignInGate } from '../shell/SignInGate';
import { EmptyState, Screen } from '../ui';
import { QueryPlaceholder } from '../ui/QueryView';

/** Shows one item of the saved Wallet at full brightness. It needs no connection and no session. */
export function WalletItemScreen({ title, listName, children }) {
  const { id } = useLocalSearchParams();
  const walletQuery = useWallet();
  const item = walletQuery.data?.[listName].find((candidate) => candidate.id === id);
  useFullBrightness();

  if (item) return <Screen title={title}>{children(item)}</Screen>;
  return (
    <SignInGate title={title}>
      <Screen title={title}>
        {walletQuery.isSuccess && walletQuery.isFetchedAfterMount ? (
          <EmptyState
            icon="ticket"
            title="Not in your Wallet"
            message="If you sent it to a friend, they have it now."
            action={{ label: 'Open my Wallet', onPress: () => resetTo('/wallet') }}
          />
        ) : (
          <QueryPlaceholder query={walletQuery} />
        )}
      </Screen>
    </SignInGate>
  );
}
