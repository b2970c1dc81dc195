import { createContext, useContext } from 'react';

/** @typedef {{ message: string, action?: { label: string, onPress: () => void } }} Toast */

export const ToastContext = createContext(null);

/**
 * Returns `showToast`. A toast replaces the previous one and stays across navigation.
 * @returns {(toast: Toast) => void}
 */
export function useToast() {
  return useContext(ToastContext);
}
