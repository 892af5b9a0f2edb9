import { api } from '../api';
import { useApiPages, useApiQuery } from '../hooks/useApiQuery';
import { PROFILE_QUERY_KEY, WALLET_QUERY_KEY } from '../queryCache';

export function useProfile() {
  return useApiQuery(PROFILE_QUERY_KEY, api.account.get, { isPersisted: true });
}

export function useWallet(poll = 'live') {
  return useApiQuery(WALLET_QUERY_KEY, api.account.getWallet, { poll });
}

export function useInbox() {
  return useApiPages(['inbox'], api.account.listMessages, { poll: 'slow', isPersisted: true });
}

export function useUnreadCount() {
  return useInbox().data?.filter((message) => !message.isRead).length ?? 0;
}

export function useDeletionPreview() {
  return useApiQuery(['profile', 'deletion'], api.account.previewDeletion);
}

export function useTransferPreview(code) {
  return useApiQuery(['transfer', code], () => api.passes.previewTransfer(code), {
    isPublic: true,
  });
}
