import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

export const PROFILE_QUERY_KEY = ['profile'];
export const WALLET_QUERY_KEY = ['wallet'];
const WALLET_STORAGE_KEY = 'wallet';

function createQueryClient() {
  function dropStaffDataIfForbidden(error) {
    if (error.code !== 'forbidden') return;
    const staffQueries = queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => query.meta?.isStaff });
    for (const query of staffQueries) query.setState({ status: 'error', error, data: undefined });
    queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: dropStaffDataIfForbidden }),
    mutationCache: new MutationCache({ onError: dropStaffDataIfForbidden }),
    defaultOptions: {
      // Inactive queries are never garbage-collected, so that every visited screen can be read offline.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      hydrate: { queries: { gcTime: Infinity } },
      // The default would queue an offline action and send it later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

// The Wallet has a key of its own, so that an app update or a 401 never takes a guest's QR away.
async function persistWallet(queryClient, { cacheStorage, crashReporter }) {
  let savedWallet = JSON.parse(await cacheStorage.get(WALLET_STORAGE_KEY));
  if (savedWallet) queryClient.setQueryData(WALLET_QUERY_KEY, savedWallet);
  queryClient.getQueryCache().subscribe(() => {
    const wallet = queryClient.getQueryData(WALLET_QUERY_KEY);
    if (!wallet || wallet === savedWallet) return;
    savedWallet = wallet;
    cacheStorage.set(WALLET_STORAGE_KEY, JSON.stringify(wallet)).catch(crashReporter.record);
  });
}

export async function loadQueryCache(services) {
  const { cacheStorage, crashReporter } = services;
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: cacheStorage.get,
      setItem: cacheStorage.set,
      removeItem: cacheStorage.remove,
    },
  });
  const [, restorePromise] = persistQueryClient({
    queryClient,
    persister,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
  });
  await Promise.all([
    restorePromise.catch(crashReporter.record),
    persistWallet(queryClient, services),
  ]);

  async function clearQueries({ keepWallet }) {
    const walletQuery = queryClient.getQueryCache().find({ queryKey: WALLET_QUERY_KEY });
    for (const query of queryClient.getQueryCache().getAll()) {
      if (keepWallet && query === walletQuery) continue;
      query.reset();
      // reset() returns to the initial state, which for a restored query still holds its data.
      query.setState({ status: 'pending', data: undefined, error: null });
    }
    await persister.removeClient();
    if (!keepWallet) await cacheStorage.remove(WALLET_STORAGE_KEY);
  }
  return { queryClient, clearQueries };
}
