import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getFieldDefinition } from '../entities';
import { useHasRoute } from '../navigation/useHasRoute';

/** @typedef {{ icon: string, label: string, description?: string, onPress: () => void }} ListAction */

/**
 * Registers the actions that other modules add to every list.
 * @param {import('./useRecordList').RecordList} list
 * @returns {{ menuActions: ListAction[], emptyStateAction?: ListAction }}
 */
export function useListActions({ entityType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A CSV row cannot hold a file.
  const canImport = useHasRoute('Import') && !getFieldDefinition(entityType, 'fileKey');
  if (!canImport) return { menuActions: [] };

  const importAction = {
    icon: 'file-import-outline',
    label: t('records.import'),
    onPress: () => navigation.navigate('Import', { entityType }),
  };
  return { menuActions: [importAction], emptyStateAction: importAction };
}
