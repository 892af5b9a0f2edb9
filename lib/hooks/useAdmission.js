import { useState } from 'react';
import { useAction } from './useAction';

/**
 * An action that lets people in, as `admit(input, override)`. When the venue is full, `overrideDialog`
 * holds the props of a ConfirmDialog that offers to admit anyway.
 */
export function useAdmission(admit, options) {
  const [refusal, setRefusal] = useState(null);
  const action = useAction(async (input) => {
    try {
      await admit(input, false);
    } catch (error) {
      if (error.code !== 'venue_full') throw error;
      setRefusal({ input });
    }
  }, options);

  return {
    ...action,
    overrideDialog: refusal && {
      title: 'Venue full',
      message: 'This would take the room past its capacity. Admitting anyway is logged.',
      confirmLabel: 'Admit anyway',
      onConfirm: () => admit(refusal.input, true),
      onClose: () => setRefusal(null),
    },
  };
}
