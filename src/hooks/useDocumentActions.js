import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findLocalFile } from '../services/files/recordFiles';
import { shareDocument } from '../services/files/shareFile';
import { getRecord } from '../services/queryRecords';
import { saveRecord } from '../services/saveRecord';
import { getErrorMessage, getSaveErrorMessage } from '../utils/errorMessage';
import { useRecordActions } from './useRecordActions';
import { useToast } from './useToast';
import { useWorkspaceClient } from './useWorkspaceClient';

/** @typedef {import('../entities/types').EntityRecord} EntityRecord */
/** @typedef {(document: EntityRecord) => void} DocumentAction */

/**
 * Each action that saves reports its result in a toast.
 *
 * @typedef {object} DocumentActions
 * @property {DocumentAction} openMenu
 * @property {DocumentAction} openRenameSheet
 * @property {DocumentAction} openCustomerPicker
 * @property {() => void} closeModal
 * @property {DocumentAction} shareDocument
 * @property {(document: EntityRecord) => Promise<boolean>} deleteRecord
 * @property {DocumentAction} restoreRecord A document whose customer is deleted comes back detached.
 * @property {(document: EntityRecord, customerId: string | null) => void} setCustomer
 * @property {DocumentActions['setCustomer']} requestCustomerChange Asks first if another customer has the document.
 */

/**
 * @typedef {object} DocumentModal
 * @property {'menu' | 'rename' | 'customer' | 'move'} [name] Absent while none is open.
 * @property {string} [documentId] Kept after closing, for the exit animation.
 * @property {string} [customerId] The target of a move.
 */

function createShareAction({ client, t, showToast }) {
  let isSharing = false;
  return async (document) => {
    // Android rejects a second share while the first is open.
    if (isSharing) return;
    isSharing = true;
    try {
      const localUri = await findLocalFile(client, document);
      if (!localUri) showToast({ message: t('documents.toasts.downloading') });
      await shareDocument(client, document);
    } catch (error) {
      showToast({ message: getErrorMessage(error, t) });
    }
    isSharing = false;
  };
}

/** @returns {DocumentActions} */
function createDocumentActions({ client, t, showToast, recordActions, setModal }) {
  const closeModal = () => setModal(({ documentId }) => ({ documentId }));
  const showSaveError = (error) => showToast({ message: getSaveErrorMessage(error, t) });
  const saveCustomerId = ({ entityType, id }, customerId) =>
    saveRecord(client, { entityType, id, values: { customerId } });

  function setCustomer(document, customerId) {
    closeModal();
    const message = customerId
      ? t('documents.toasts.attached', { customer: getRecord(client, 'customer', customerId).name })
      : t('documents.toasts.detached', { name: document.title });
    const undo = () => saveCustomerId(document, document.customerId).catch(showSaveError);
    saveCustomerId(document, customerId).then(
      () => showToast({ message, action: { label: t('common.undo'), onPress: undo } }),
      showSaveError,
    );
  }

  return {
    openMenu: ({ id }) => setModal({ name: 'menu', documentId: id }),
    openRenameSheet: ({ id }) => setModal({ name: 'rename', documentId: id }),
    openCustomerPicker: ({ id }) => setModal({ name: 'customer', documentId: id }),
    closeModal,
    shareDocument: createShareAction({ client, t, showToast }),
    deleteRecord: recordActions.deleteRecord,
    async restoreRecord(document) {
      if (getRecord(client, 'customer', document.customerId)?.deleted) {
        await saveCustomerId(document, null).catch(showSaveError);
      }
      await recordActions.restoreRecord(document);
    },
    setCustomer,
    requestCustomerChange(document, customerId) {
      if (customerId === document.customerId) return;
      const isMove = customerId && document.customerId;
      if (isMove) setModal({ name: 'move', documentId: document.id, customerId });
      else setCustomer(document, customerId);
    },
  };
}

/**
 * Everything that the user can do with a document. Pass the result to `DocumentModals`.
 *
 * @returns {{ actions: DocumentActions, modal: DocumentModal }} `actions` is stable.
 */
export function useDocumentActions() {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const showToast = useToast();
  const recordActions = useRecordActions().actions;
  const [modal, setModal] = useState({});
  const actions = useMemo(
    () => createDocumentActions({ client, t, showToast, recordActions, setModal }),
    [client, recordActions, showToast, t],
  );
  return { actions, modal };
}
