import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { getErrorMessage, isOutcomeUnknown } from '../api/client';
import { vibrateForAttention, vibrateForSuccess } from '../device/vibration';
import { useAction } from './useAction';

/**
 * Sends scans through `submitAttempt({ code, attemptId, override })` and keeps the latest result.
 * A code whose reply was lost is sent again under the same attemptId, so it gets its first answer.
 */
export function useScanner(submitAttempt) {
  const [result, setResult] = useState(null);
  const lostAttemptIdByCodeRef = useRef(new Map());
  const latestAttemptIdRef = useRef(null);

  async function requestResult(attempt) {
    try {
      const reply = await submitAttempt(attempt);
      lostAttemptIdByCodeRef.current.delete(attempt.code);
      return { ...reply, isAccepted: reply.admitted ?? reply.redeemed };
    } catch (error) {
      const canRetry = isOutcomeUnknown(error);
      if (canRetry) lostAttemptIdByCodeRef.current.set(attempt.code, attempt.attemptId);
      return { isAccepted: false, message: getErrorMessage(error), canRetry };
    }
  }

  const action = useAction(
    async (input) => {
      const attemptId = lostAttemptIdByCodeRef.current.get(input.code) ?? randomUUID();
      latestAttemptIdRef.current = attemptId;
      setResult(null);
      const newResult = await requestResult({ ...input, attemptId });
      // A slow reply must not replace the result of a later scan.
      if (latestAttemptIdRef.current !== attemptId) return;
      setResult({ ...newResult, attemptId, input });
      await (newResult.isAccepted ? vibrateForSuccess() : vibrateForAttention());
    },
    { isRepeatable: true },
  );

  return {
    result,
    scanCode: action.run,
    isPending: action.isPending,
    clearResult: () => setResult(null),
  };
}
