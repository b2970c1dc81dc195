import { createContext, useContext } from 'react';

export const HelpContext = createContext(null);

/**
 * Gives access to the current screen's help sheet.
 * @returns {{ openHelp: (topicId: string) => void, closeHelp: () => void, openTopicId: string | null }}
 */
export function useHelp() {
  return useContext(HelpContext);
}
