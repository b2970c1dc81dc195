import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {import('../platform/createPhoneAdapters').Adapters} As the entry point passed them to `<App>`. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
