import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../api';
import { connection } from '../api/client';
import { useStoreValue } from '../AppContext';
import { subscribeToAppState } from '../device/appState';

const RECONNECT_INTERVAL_MS = 2000;

/** Pauses polling in the background, notices a lost connection, and refetches when it returns. */
export function useConnectionMonitor() {
  const queryClient = useQueryClient();
  const isOffline = useStoreValue(connection, 'isOffline');

  useEffect(() => subscribeToAppState((state) => focusManager.setFocused(state === 'active')), []);

  useEffect(() => {
    // NetInfo's own reachability check would call a third party's host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) connection.setState({ isOffline: true });
    });
  }, []);

  useQuery({
    queryKey: ['health'],
    queryFn: api.checkHealth,
    enabled: isOffline,
    refetchInterval: RECONNECT_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isOffline) queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [isOffline, queryClient]);
}
