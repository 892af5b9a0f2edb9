import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { io } from 'socket.io-client';
import { useServices, useSessionToken } from '../AppContext';

/** Refetches a topic when the server hints that it changed. Polling covers for a blocked socket. */
export function useLiveUpdates() {
  const { serverUrl } = useServices();
  const token = useSessionToken();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!token) return undefined;
    const refreshingTopics = new Set();
    const staleTopics = new Set();

    // Hints that arrive during a refetch cause one more, instead of each cancelling the last.
    async function refreshTopic({ topic }) {
      staleTopics.add(topic);
      if (refreshingTopics.has(topic)) return;
      refreshingTopics.add(topic);
      while (staleTopics.delete(topic)) await queryClient.invalidateQueries({ queryKey: [topic] });
      refreshingTopics.delete(topic);
    }

    const socket = io(serverUrl, { transports: ['websocket'], auth: { token } });
    socket.on('changed', refreshTopic);
    return () => socket.disconnect();
  }, [serverUrl, token, queryClient]);
}
