import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, tone)`, where `tone` is green (the default) or red. */
export function useToast() {
  return useContext(ToastContext);
}
