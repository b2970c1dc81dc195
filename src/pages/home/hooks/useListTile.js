import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getEntityDefinition } from '../../../entities';
import { getEntityTitle } from '../../../entities/labels';
import { useRecordCounts } from '../../../hooks/useRecords';
import { getListRoute } from '../../../navigation/recordRoutes';

/**
 * Returns what the tile of a list shows and does.
 * @param {string} entityType
 * @returns {{ title: string, icon: string, tint: string, count: number, accessibilityLabel: string, openList: () => void }}
 */
export function useListTile(entityType) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecordCounts()[entityType] ?? 0;
  const { icon, tint } = getEntityDefinition(entityType);
  const title = getEntityTitle(entityType, t);
  const { name, params } = getListRoute(entityType);

  return {
    title,
    icon,
    tint,
    count,
    accessibilityLabel: t('common.labelWithValue', {
      label: title,
      value: t('records.count', { count }),
    }),
    openList: () => navigation.navigate(name, params),
  };
}
