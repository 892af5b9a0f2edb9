import { router } from 'expo-router';
import { View } from 'react-native';
import { ProfileSummary } from '../../components/account/ProfileSummary';
import { JoinVenueRows } from '../../components/auth/JoinVenueRows';
import { SignInPrompt } from '../../components/shell/SignInGate';
import { WorkspaceRows } from '../../components/shell/WorkspaceSwitcher';
import {
  Button,
  MenuRow,
  QueryView,
  Screen,
  Section,
  SegmentedControl,
  toOptions,
} from '../../components/ui';
import { api } from '../../lib/api';
import { useApp, useIsSignedIn, usePreference } from '../../lib/AppContext';
import { useAction } from '../../lib/hooks/useAction';
import { useOpenWorkspace } from '../../lib/navigation';
import { useProfile } from '../../lib/queries/account';

const THEME_OPTIONS = toOptions({ system: 'System', dark: 'Dark', light: 'Light' });
const PRIVACY_LINK = {
  href: '/account/privacy',
  icon: 'shield-checkmark',
  tone: 'green',
  title: 'Privacy',
  subtitle: 'What we keep, your data and your devices',
};
const ACCOUNT_LINKS = [
  {
    href: '/account/edit',
    icon: 'person',
    title: 'Edit profile',
    subtitle: 'Name, phone and password',
  },
  {
    href: '/account/history',
    icon: 'receipt',
    tone: 'blue',
    title: 'Order history',
    subtitle: 'Passes, tables and orders, with receipts',
  },
  {
    href: '/account/inbox',
    icon: 'notifications',
    tone: 'violet',
    title: 'Inbox',
    subtitle: 'Every message that we sent you',
  },
  PRIVACY_LINK,
  {
    href: '/account/delete',
    icon: 'trash',
    tone: 'red',
    title: 'Delete account',
    subtitle: 'Removes your personal details for good',
  },
];

function LinkRows({ links }) {
  return (
    <View>
      {links.map(({ href, ...row }) => (
        <MenuRow key={href} {...row} onPress={() => router.push(href)} />
      ))}
    </View>
  );
}

function AccountSections({ user }) {
  const openWorkspace = useOpenWorkspace();
  return (
    <>
      <ProfileSummary user={user} />
      {user.memberships.length > 0 && (
        <Section title="Your roles">
          <View>
            <WorkspaceRows memberships={user.memberships} onSelect={openWorkspace} />
          </View>
        </Section>
      )}
      <Section title="Account">
        <LinkRows links={ACCOUNT_LINKS} />
      </Section>
      <Section title="Work with Handstamp">
        <JoinVenueRows />
      </Section>
    </>
  );
}

export default function ProfileScreen() {
  const { session } = useApp();
  const isSignedIn = useIsSignedIn();
  const profileQuery = useProfile();
  const [theme, setTheme] = usePreference('theme');
  const signOut = useAction(async () => {
    try {
      await api.auth.signOut();
    } catch (error) {
      // Offline, the token is only forgotten. "Sign out other devices" revokes it later.
      if (error.code !== 'offline') throw error;
    } finally {
      await session.signOut();
    }
  });

  return (
    <Screen isTab title="Profile">
      {isSignedIn ? (
        <QueryView query={profileQuery}>{(user) => <AccountSections user={user} />}</QueryView>
      ) : (
        <SignInPrompt icon="person" />
      )}
      <Section title="Appearance">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      </Section>
      {isSignedIn ? (
        <Button
          variant="secondary"
          icon="log-out-outline"
          label="Sign out"
          isBusy={signOut.isPending}
          onPress={signOut.run}
        />
      ) : (
        <LinkRows links={[PRIVACY_LINK]} />
      )}
    </Screen>
  );
}
