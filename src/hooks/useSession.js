import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const SessionContext = createContext(null);

/** @returns {import('../services/session/sessionClient').SessionClient} */
export function useSession() {
  return useContext(SessionContext);
}

/**
 * @template T
 * @param {(state: import('../stores/sessionStore').SessionState) => T} selector its result is compared shallowly
 * @returns {T}
 */
export function useSessionState(selector) {
  return useStore(useSession().store, useShallow(selector));
}
