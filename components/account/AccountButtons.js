import { router } from 'expo-router';
import { useIsSignedIn } from '../../lib/AppContext';
import { useOpenSignIn } from '../../lib/navigation';
import { useUnreadCount } from '../../lib/queries/account';
import { WorkspaceSwitcher } from '../shell/WorkspaceSwitcher';
import { Button, CountBadge, IconButton } from '../ui';

export function AccountButtons() {
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();
  const unreadCount = useUnreadCount();
  if (!isSignedIn) return <Button isCompact label="Sign in" onPress={openSignIn} />;
  return (
    <>
      <WorkspaceSwitcher />
      <IconButton
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        icon="notifications-outline"
        onPress={() => router.push('/account/inbox')}
      >
        <CountBadge count={unreadCount} />
      </IconButton>
    </>
  );
}
