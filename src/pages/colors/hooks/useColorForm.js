import { useState } from 'react';

import { useRecordForm } from '../../../hooks/useRecordForm';
import { useSettings } from '../../../hooks/useRecords';
import { saveColor } from '../../../services/colors/saveColor';

/** @typedef {ReturnType<typeof useColorForm>} ColorForm */

/**
 * A color's record form, plus the "Default for" switches that are saved with it.
 * @param {{ id?: string, newId?: string, initialValues?: object }} params The route's params.
 */
export function useColorForm(params) {
  const settings = useSettings();
  const [defaultChanges, setDefaultChanges] = useState({});
  const form = useRecordForm({
    ...params,
    entityType: 'color',
    hasOtherChanges: Object.keys(defaultChanges).length > 0,
    saveDraft: (client, draft) => saveColor(client, { ...draft, defaultChanges }),
  });
  const isStoredDefault = (settingName) => settings[settingName] === form.recordId;

  return {
    ...form,
    isDefault: (settingName) => defaultChanges[settingName] ?? isStoredDefault(settingName),
    setIsDefault(settingName, isDefault) {
      const changes = { ...defaultChanges, [settingName]: isDefault };
      if (isDefault === isStoredDefault(settingName)) delete changes[settingName];
      setDefaultChanges(changes);
    },
  };
}
