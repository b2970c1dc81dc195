import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordLabel } from '../entities';
import { getEditorRoute } from '../navigation/recordRoutes';
import { deleteRecord, RecordInUseError, restoreRecord } from '../services/deleteRecord';
import { getRecord, getSettings } from '../services/queryRecords';
import { setRecordActive, ValidationError } from '../services/saveRecord';
import { useToast } from './useToast';
import { useWorkspaceClient } from './useWorkspaceClient';

/** @typedef {import('../entities/types').EntityRecord} EntityRecord */

/**
 * Each action reports its result to the user, and resolves to whether it succeeded.
 * @typedef {object} RecordActions
 * @property {(record: EntityRecord) => Promise<boolean>} deleteRecord
 * @property {(record: EntityRecord) => Promise<boolean>} restoreRecord
 * @property {(record: EntityRecord, active: boolean) => Promise<boolean>} setRecordActive
 */

function getDeactivationToastKey(client, { id }) {
  const isDefault = Object.values(getSettings(client)).includes(id);
  return isDefault ? 'deactivatedDefault' : 'deactivated';
}

function createRecordActions({ client, navigation, t, showToast, onRecordInUse }) {
  const { haptics } = client.adapters;

  /** The editor shows which values are invalid. A discarded failed create reopens as a new record. */
  function openInvalidRecord(record) {
    const storedId = getRecord(client, record.entityType, record.id)?.id;
    const { name, params } = getEditorRoute(record.entityType, storedId);
    navigation.navigate(name, storedId ? params : { ...params, initialValues: record });
  }

  async function reportResult(record, write, toastKey, undo) {
    try {
      await write;
      haptics.notifySuccess();
      showToast({
        message: t(`records.toasts.${toastKey}`, { name: getRecordLabel(record) }),
        action: undo && { label: t('common.undo'), onPress: undo },
      });
      return true;
    } catch (error) {
      haptics.notifyError();
      if (error instanceof RecordInUseError) onRecordInUse(record);
      else if (error instanceof ValidationError) openInvalidRecord(record);
      else showToast({ message: t('errors.storage_failed') });
      return false;
    }
  }

  const actions = {
    deleteRecord: (record) =>
      reportResult(record, deleteRecord(client, record), 'deleted', () =>
        actions.restoreRecord(record),
      ),
    restoreRecord: (record) => reportResult(record, restoreRecord(client, record), 'restored'),
    setRecordActive: (record, active) =>
      reportResult(
        record,
        setRecordActive(client, record, active),
        active ? 'reactivated' : getDeactivationToastKey(client, record),
        () => actions.setRecordActive(record, !active),
      ),
  };
  return actions;
}

/**
 * The delete, restore and deactivate flows, with Undo. Render `<InUseSheet {...inUseSheetProps} />`.
 * @returns {{ actions: RecordActions, inUseSheetProps: object }} `actions` is stable.
 */
export function useRecordActions() {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const navigation = useNavigation();
  const showToast = useToast();
  const [inUseRecord, setInUseRecord] = useState(null);
  const actions = useMemo(
    () => createRecordActions({ client, navigation, t, showToast, onRecordInUse: setInUseRecord }),
    [client, navigation, showToast, t],
  );

  return {
    actions,
    inUseSheetProps: {
      record: inUseRecord,
      onDismiss: () => setInUseRecord(null),
      onDeactivate: () => actions.setRecordActive(inUseRecord, false),
    },
  };
}
