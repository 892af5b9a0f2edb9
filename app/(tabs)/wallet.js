import { router } from 'expo-router';
import { SignInPrompt } from '../../components/shell/SignInGate';
import { Button, IconButton, QueryList, Screen } from '../../components/ui';
import { OwnLineCards } from '../../components/waitlist/OwnLineCards';
import { BookingCard, PassCard } from '../../components/wallet/WalletCards';
import { useIsSignedIn } from '../../lib/AppContext';
import { useOpenSignIn } from '../../lib/navigation';
import { useWallet } from '../../lib/queries/account';
import { listWalletItems } from '../../lib/wallet';

export default function WalletScreen() {
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();
  const walletQuery = useWallet();
  const wallet = walletQuery.data;

  // After a session expires, the saved passes still open.
  if (!isSignedIn && !wallet) {
    return (
      <Screen isTab title="Wallet">
        <SignInPrompt icon="ticket" message="Your passes and tables live here, even offline." />
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      isScrollable={false}
      title="Wallet"
      subtitle="Your passes and tables"
      actions={
        <IconButton
          label="Order history"
          icon="receipt-outline"
          onPress={() => router.push('/account/history')}
        />
      }
    >
      <QueryList
        query={walletQuery}
        items={wallet && listWalletItems(wallet)}
        header={
          isSignedIn ? (
            <OwnLineCards />
          ) : (
            <Button variant="secondary" label="Sign in to refresh" onPress={openSignIn} />
          )
        }
        renderItem={(item) =>
          item.tableId ? <BookingCard booking={item} /> : <PassCard pass={item} />
        }
        empty={{
          icon: 'ticket',
          title: 'No passes yet',
          message: 'Buy a pass or a table and its QR code appears here.',
          action: { label: "See what's on tonight", onPress: () => router.navigate('/') },
        }}
      />
    </Screen>
  );
}
