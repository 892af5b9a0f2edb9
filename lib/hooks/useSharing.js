import { setStringAsync } from 'expo-clipboard';
import { useToast } from '../ToastContext';
import { useAction } from './useAction';

export function useCopyAction() {
  return useAction((text) => setStringAsync(text), { successMessage: 'Copied' });
}

/** `share` is shareLink or shareText. */
export function useShareAction(share) {
  const showToast = useToast();
  return useAction(share, {
    onSuccess: ({ wasCopied }) => wasCopied && showToast('Copied, ready to paste'),
  });
}
