import { createContext, useContext } from 'react';

/** Each use of the locale adapter's hook makes blocking native calls, so all components share one. */
export const DeviceLocaleContext = createContext(null);

/** @returns {import('../platform/locale').DeviceLocale} */
export function useDeviceLocale() {
  return useContext(DeviceLocaleContext);
}
