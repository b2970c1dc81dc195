import { useTranslation } from 'react-i18next';

import { getEntityDefinition } from '../../../entities';
import { getEntityTitle } from '../../../entities/labels';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecordCounts } from '../../../hooks/useRecords';

/**
 * Returns what the tile of a list shows and does.
 * @param {string} entityType
 * @returns {{ title: string, icon: string, tint: string, count: number, accessibilityLabel: string, openList: () => void }}
 */
export function useListTile(entityType) {
  const { t } = useTranslation();
  const { openList } = useRecordNavigation();
  const count = useRecordCounts()[entityType] ?? 0;
  const { icon, tint } = getEntityDefinition(entityType);
  const title = getEntityTitle(entityType, t);

  return {
    title,
    icon,
    tint,
    count,
    accessibilityLabel: t('common.labelWithValue', {
      label: title,
      value: t('records.count', { count }),
    }),
    openList: () => openList(entityType),
  };
}
