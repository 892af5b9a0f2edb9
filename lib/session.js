import { createStore } from './createStore';
import { ACCOUNT_DEFAULTS, VISITOR_DEFAULTS } from './preferences';
import { PROFILE_QUERY_KEY } from './queryCache';

const TOKEN_KEY = 'session-token';

export async function loadSession({
  services: { tokenStorage, crashReporter },
  preferences,
  queryClient,
  clearQueries,
}) {
  async function readSavedToken() {
    try {
      return await tokenStorage.get(TOKEN_KEY);
    } catch (error) {
      // The app must still start, because the saved Wallet needs no session.
      crashReporter.record(error);
      return null;
    }
  }

  const store = createStore({ token: await readSavedToken(), hasExpired: false });

  async function endSession({ hasExpired }) {
    store.setState({ token: null, hasExpired });
    await tokenStorage.remove(TOKEN_KEY);
    await clearQueries({ keepWallet: hasExpired });
    queryClient.invalidateQueries();
  }

  return {
    store,
    async signIn({ token, user }) {
      if (preferences.getState().accountId !== user.id) {
        await clearQueries({ keepWallet: false });
        preferences.setState({ ...ACCOUNT_DEFAULTS, accountId: user.id });
      }
      await tokenStorage.set(TOKEN_KEY, token);
      queryClient.setQueryData(PROFILE_QUERY_KEY, user);
      store.setState({ token, hasExpired: false });
      queryClient.invalidateQueries();
    },
    signOut() {
      preferences.setState({ ...ACCOUNT_DEFAULTS, ...VISITOR_DEFAULTS });
      return endSession({ hasExpired: false });
    },
    /** Handles a 401. One for a token that has since been replaced is ignored. */
    async expireToken(token) {
      if (token && token === store.getState().token) await endSession({ hasExpired: true });
    },
  };
}
