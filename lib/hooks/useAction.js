import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { AppError, getErrorMessage } from '../api/client';
import { useServices } from '../AppContext';
import { useToast } from '../ToastContext';

/**
 * Wraps something that a tap starts. Afterwards the data on screen is refetched, and a failure is shown
 * as a toast unless `showsErrorInline`. Taps are ignored while it runs, unless `isRepeatable`.
 */
export function useAction(
  performAction,
  { onSuccess, onError, successMessage, showsErrorInline, isRepeatable } = {},
) {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isRunningRef = useRef(false);

  const mutation = useMutation({
    mutationFn: async (input) => performAction(input),
    async onSuccess(result, input) {
      if (successMessage) showToast(successMessage);
      await onSuccess?.(result, input);
    },
    onError(error, input) {
      if (!(error instanceof AppError)) crashReporter.record(error);
      if (!showsErrorInline) showToast(getErrorMessage(error), 'red');
      onError?.(error, input);
    },
    onSettled() {
      isRunningRef.current = false;
      queryClient.invalidateQueries();
    },
  });

  return {
    run(input) {
      if (isRunningRef.current && !isRepeatable) return;
      isRunningRef.current = true;
      mutation.mutate(input);
    },
    reset: mutation.reset,
    isPending: mutation.isPending,
    input: mutation.variables,
    result: mutation.data,
    error: mutation.error,
  };
}
