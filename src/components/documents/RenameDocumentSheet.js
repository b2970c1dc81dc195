import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/generated/fieldLimits.json';
import { getFieldLabel } from '../../entities/labels';
import { useAdapters } from '../../hooks/useAdapters';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useWorkspaceClient } from '../../hooks/useWorkspaceClient';
import { saveRecord } from '../../services/saveRecord';
import { getSaveErrorMessage } from '../../utils/errorMessage';
import { FormSheet } from '../FormSheet';
import { RequestField } from '../RequestField';

/** @param {{ visible: boolean, document: import('../../entities/types').EntityRecord, onDismiss: () => void }} props */
export function RenameDocumentSheet({ visible, document, onDismiss }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const client = useWorkspaceClient();

  const form = useRequestForm({
    defaultValues: { title: document.title },
    resetKey: `${document.id} ${visible}`,
    async onSubmit(values) {
      try {
        await saveRecord(client, { entityType: 'document', id: document.id, values });
        haptics.notifySuccess();
        onDismiss();
      } catch (error) {
        haptics.notifyError();
        form.setError('title', { message: getSaveErrorMessage(error, t) });
      }
    },
  });

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('documents.rename.title')}
      form={form}
      submitLabel={t('common.save')}
    >
      <RequestField
        control={form.control}
        name="title"
        label={getFieldLabel('document', 'title', t)}
        helpTopic="document.title"
        limits={fieldLimits.document.title}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
