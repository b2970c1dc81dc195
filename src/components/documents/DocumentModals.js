import { useTranslation } from 'react-i18next';

import { useRecord } from '../../hooks/useRecords';
import { ConfirmDialog } from '../ConfirmDialog';
import { ReferencePicker } from '../records/ReferencePicker';
import { DocumentMenu } from './DocumentMenu';
import { RenameDocumentSheet } from './RenameDocumentSheet';

/**
 * The sheets and the dialog of `useDocumentActions`.
 * @param {ReturnType<typeof import('../../hooks/useDocumentActions').useDocumentActions>} props
 */
export function DocumentModals({ actions, modal }) {
  const { t } = useTranslation();
  const { closeModal } = actions;
  const document = useRecord('document', modal.documentId);
  const oldCustomer = useRecord('customer', document?.customerId);
  const newCustomer = useRecord('customer', modal.customerId);
  if (!document) return null;

  return (
    <>
      <DocumentMenu visible={modal.name === 'menu'} document={document} actions={actions} />
      <RenameDocumentSheet
        visible={modal.name === 'rename'}
        document={document}
        onDismiss={closeModal}
      />
      <ReferencePicker
        visible={modal.name === 'customer'}
        entityType="customer"
        title={t('documents.actions.attach')}
        helpTopic="document.customerId"
        value={document.customerId}
        onSelect={(customerId) => actions.requestCustomerChange(document, customerId)}
        onDismiss={closeModal}
      />
      <ConfirmDialog
        visible={modal.name === 'move'}
        icon="folder-move-outline"
        title={t('documents.move.title')}
        message={t('documents.move.message', {
          name: document.title,
          oldCustomer: oldCustomer?.name,
          newCustomer: newCustomer?.name,
        })}
        confirmLabel={t('documents.move.confirm')}
        onConfirm={() => actions.setCustomer(document, modal.customerId)}
        onDismiss={closeModal}
      />
    </>
  );
}
