import { createContext, useContext, useEffect } from 'react';

/** @typedef {{ message: string, action?: { label: string, onPress: () => void } }} Toast */

export const ToastContext = createContext(null);

/**
 * Returns `showToast`. A toast replaces the previous one and stays across navigation.
 * @returns {(toast: Toast) => void}
 */
export function useToast() {
  return useContext(ToastContext);
}

/**
 * Removes the current toast when `isModalOpen` becomes true, since it would cover the modal's buttons.
 * @param {boolean} isModalOpen
 */
export function useDismissToastOnOpen(isModalOpen) {
  const setToast = useContext(ToastContext);

  useEffect(() => {
    if (isModalOpen) setToast(null);
  }, [isModalOpen, setToast]);
}
