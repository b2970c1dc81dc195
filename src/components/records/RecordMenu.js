import { useTranslation } from 'react-i18next';

import { getRecordLabel } from '../../entities';
import { getEntityName } from '../../entities/labels';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { ActionSheet } from '../ActionSheet';

/**
 * Every action of one row. It is open while `record` is set.
 * @param {object} props
 * @param {import('../../entities/types').EntityRecord | null} props.record
 * @param {import('../../hooks/useRecordActions').RecordActions} props.actions
 * @param {(record: object) => import('../../hooks/useListActions').ListAction | undefined}
 *   [props.getExtraAction]
 * @param {() => void} props.onDismiss
 */
export function RecordMenu({ record, actions, getExtraAction, onDismiss }) {
  const { t } = useTranslation();
  const { openEditor, openHistory } = useRecordNavigation();
  const historyItem = {
    icon: 'history',
    label: t('records.actions.history'),
    onPress: () => openHistory(record),
  };

  const items = record?.deleted
    ? [
        {
          icon: 'restore',
          label: t('records.actions.restore'),
          onPress: () => actions.restoreRecord(record),
        },
        historyItem,
      ]
    : [
        { icon: 'pencil-outline', label: t('common.edit'), onPress: () => openEditor(record) },
        historyItem,
        record && getExtraAction?.(record),
        {
          icon: record?.active ? 'eye-off-outline' : 'eye-outline',
          label: t(record?.active ? 'records.actions.deactivate' : 'records.actions.reactivate'),
          onPress: () => actions.setRecordActive(record, !record.active),
        },
        {
          icon: 'trash-can-outline',
          tone: 'error',
          label: t('common.delete'),
          onPress: () => actions.deleteRecord(record),
        },
      ];

  return (
    <ActionSheet
      visible={record !== null}
      overline={record && getEntityName(record.entityType, t)}
      title={record && getRecordLabel(record)}
      actions={items.filter(Boolean)}
      onDismiss={onDismiss}
    />
  );
}
