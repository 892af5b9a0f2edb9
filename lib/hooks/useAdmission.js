import { useState } from 'react';
import { useAction } from './useAction';

/**
 * An action that lets people in, as `admit(override)`. When the venue is full, `overrideDialog`
 * holds the props of a ConfirmDialog that offers to admit anyway.
 */
export function useAdmission(admit, options) {
  const [isRefused, setIsRefused] = useState(false);
  const action = useAction(async () => {
    try {
      await admit(false);
    } catch (error) {
      if (error.code !== 'venue_full') throw error;
      setIsRefused(true);
    }
  }, options);

  return {
    ...action,
    overrideDialog: isRefused && {
      title: 'Venue full',
      message: 'This would take the room past its capacity. Admitting anyway is logged.',
      confirmLabel: 'Admit anyway',
      onConfirm: () => admit(true),
      onClose: () => setIsRefused(false),
    },
  };
}
