import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep } from '../../components/auth/EmailStep';
import { Notice } from '../../components/ui';
import { useApp, useStoreValue } from '../../lib/AppContext';
import { useOpenWorkspace } from '../../lib/navigation';
import { listWorkspaces } from '../../lib/workspaces';

// Signing in from one of these is not on the way to anything, so it leads to the role's home.
const TAB_PATH = /^\/(wallet|order|profile)?$/;
// Anything else could send the user to another site.
const APP_PATH = /^\/[a-z]/;

export default function SignInScreen() {
  const { next = '/' } = useLocalSearchParams();
  const { session, preferences } = useApp();
  const hasExpired = useStoreValue(session.store, 'hasExpired');
  const openWorkspace = useOpenWorkspace();
  const [codeRequest, setCodeRequest] = useState(null);

  async function finishSignIn({ token, user, isNewUser }) {
    // The screen that an expired session was on means nothing to another account.
    const isOtherAccount = hasExpired && preferences.getState().accountId !== user.id;
    await session.signIn({ token, user });
    const [workspace] = listWorkspaces(user.memberships);
    if (APP_PATH.test(next) && !TAB_PATH.test(next) && !isOtherAccount) router.dismissTo(next);
    else if (isNewUser) router.replace('/auth/welcome');
    else if (workspace) openWorkspace(workspace);
    else router.dismissTo(next === '/wallet' || next === '/order' ? next : '/');
  }

  if (codeRequest) {
    return (
      <AuthFrame
        title="Check your e-mail"
        subtitle={`We sent a 6-digit code to ${codeRequest.email}.`}
      >
        <CodeStep
          {...codeRequest}
          onSignedIn={finishSignIn}
          onRestart={() => setCodeRequest(null)}
        />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame title="Your night starts here" subtitle="Sign in, or sign up with your e-mail.">
      {hasExpired && (
        <Notice tone="amber">You were signed out. Your passes are still in your Wallet.</Notice>
      )}
      <EmailStep onCodeSent={setCodeRequest} onSignedIn={finishSignIn} />
    </AuthFrame>
  );
}
