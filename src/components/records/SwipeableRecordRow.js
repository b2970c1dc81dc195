import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { SwipeableRow } from '../SwipeableRow';
import { RecordRow } from './RecordRow';

/**
 * A list's row: a tap opens the record, a swipe deletes or restores it, a long press opens its menu.
 * @param {object} props
 * @param {import('../../entities/types').EntityRecord} props.record
 * @param {import('../../hooks/useRecordActions').RecordActions} props.actions
 * @param {(record: object) => void} props.onOpenMenu
 * @param {typeof RecordRow} [props.Row]
 */
export const SwipeableRecordRow = memo(function SwipeableRecordRow({
  record,
  actions,
  onOpenMenu,
  Row = RecordRow,
}) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const openMenu = () => onOpenMenu(record);
  const swipeAction = record.deleted
    ? {
        name: 'restore',
        label: t('records.actions.restore'),
        icon: 'restore',
        tone: 'primary',
        onPress: () => actions.restoreRecord(record),
      }
    : {
        name: 'delete',
        label: t('common.delete'),
        icon: 'trash-can-outline',
        onPress: () => actions.deleteRecord(record),
      };

  return (
    <SwipeableRow
      action={swipeAction}
      onPress={record.deleted ? openMenu : () => openRecord(record)}
    >
      {({ onPress, accessibilityActions, onAccessibilityAction }) => (
        <Row
          record={record}
          onPress={onPress}
          onLongPress={openMenu}
          accessibilityActions={[
            ...accessibilityActions,
            { name: 'menu', label: t('common.moreActions') },
          ]}
          onAccessibilityAction={(event) =>
            event.nativeEvent.actionName === 'menu' ? openMenu() : onAccessibilityAction(event)
          }
        />
      )}
    </SwipeableRow>
  );
});
