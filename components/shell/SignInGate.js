import { useIsSignedIn } from '../../lib/AppContext';
import { useOpenSignIn } from '../../lib/navigation';
import { EmptyState, Screen } from '../ui';

export function SignInPrompt({ icon = 'lock-closed', message = 'It takes one e-mailed code.' }) {
  const openSignIn = useOpenSignIn();
  return (
    <EmptyState
      icon={icon}
      title="Sign in to continue"
      message={message}
      action={{ label: 'Sign in', onPress: openSignIn }}
    />
  );
}

/** Renders `children` for a signed-in user, and otherwise a screen that asks them to sign in. */
export function SignInGate({ title = 'Handstamp', isTab, children, ...promptProps }) {
  if (useIsSignedIn()) return children;
  return (
    <Screen title={title} isTab={isTab}>
      <SignInPrompt {...promptProps} />
    </Screen>
  );
}
