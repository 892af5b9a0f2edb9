import { useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useApp, usePreference } from '../../lib/AppContext';

/**
 * A browser's Back and a 401 close a form without asking, so what was typed is kept for the next visit.
 * Returns whether a draft was restored, and a function that discards it.
 */
export function useFormDraft(form, hasUnsavedChanges) {
  const { preferences } = useApp();
  const { name, params } = useRoute();
  const draftKey = `${name}:${params?.id}`;
  const [draftByKey, setDraftByKey] = usePreference('formDrafts');
  const [{ draft, accountId }] = useState({
    draft: draftByKey[draftKey],
    accountId: preferences.getState().accountId,
  });
  const isDiscardedRef = useRef(false);

  const restoreDraft = useEffectEvent(() => draft && form.restoreValues(draft));
  const saveDraft = useEffectEvent(() => {
    if (preferences.getState().accountId !== accountId) return;
    const values =
      hasUnsavedChanges && !isDiscardedRef.current ? form.getUnsavedValues() : undefined;
    setDraftByKey((drafts) => ({ ...drafts, [draftKey]: values }));
  });
  useEffect(() => {
    restoreDraft();
    return () => saveDraft();
  }, []);

  return {
    hasRestoredDraft: draft !== undefined,
    discardDraft() {
      isDiscardedRef.current = true;
    },
  };
}
