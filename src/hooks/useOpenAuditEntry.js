import { useNavigation } from '@react-navigation/native';

import { getEntryKey } from '../services/auditEntries';

/** @returns {(entry: import('../services/auditEntries').TrailEntry) => void} */
export function useOpenAuditEntry() {
  const navigation = useNavigation();
  return (entry) => {
    // The second tap of a double tap arrives after the first has moved the focus.
    if (navigation.isFocused()) navigation.push('AuditEntry', getEntryKey(entry));
  };
}
