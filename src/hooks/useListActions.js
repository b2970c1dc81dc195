import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getEntityTitle } from '../entities/labels';
import { createRecordRows } from '../services/export/recordRows';
import { isImportable } from '../services/import/importFields';
import { useCsvExport } from './useCsvExport';
import { useToast } from './useToast';

/** From this many records, the share sheet takes long enough to open that the user needs to know. */
const SLOW_EXPORT_RECORD_COUNT = 2000;

/** @typedef {{ icon: string, label: string, description?: string, helpTopic?: string, onPress: () => void }} ListAction */

function useExportAction({ entityType, records, hasFilters, appliedQuery }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { startExport } = useCsvExport(getEntityTitle(entityType, t), (context) =>
    createRecordRows(entityType, records, context),
  );
  const scope = hasFilters || appliedQuery ? 'filtered' : 'all';
  const count = records.length;

  return {
    icon: 'file-export-outline',
    label: t('import.export.action'),
    description: t(`import.export.scopes.${count === 0 ? 'empty' : scope}`, { count }),
    helpTopic: 'import.export',
    onPress() {
      if (count >= SLOW_EXPORT_RECORD_COUNT) showToast({ message: t('import.export.preparing') });
      startExport();
    },
  };
}

/**
 * Registers the actions that other modules add to every list.
 * @param {import('./useRecordList').RecordList} list
 * @returns {{ menuActions: ListAction[], emptyStateAction?: ListAction }}
 */
export function useListActions(list) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportAction = useExportAction(list);
  const exportActions = list.isLoaded ? [exportAction] : [];
  const { entityType } = list;
  if (!isImportable(entityType)) return { menuActions: exportActions };

  const importAction = {
    icon: 'file-import-outline',
    label: t('records.import'),
    onPress: () => navigation.navigate('Import', { entityType }),
  };
  return {
    menuActions: [
      { ...importAction, description: t('import.menuDescription'), helpTopic: 'import.screen' },
      ...exportActions,
    ],
    emptyStateAction: importAction,
  };
}
