import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRecordTitle } from '../../entities/labels';
import { useAdapters } from '../../hooks/useAdapters';
import { useRestorePreview } from '../../hooks/useRestorePreview';
import { useToast } from '../../hooks/useToast';
import { useWorkspaceClient } from '../../hooks/useWorkspaceClient';
import { saveRecord } from '../../services/saveRecord';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconCircle } from '../IconCircle';
import { Notice } from '../Notice';
import { FieldChangeTable } from './FieldChangeTable';
import { RestoreErrorNotice } from './RestoreErrorNotice';

/**
 * Shows what saving `draft` would change, and saves it like any edit.
 * @param {object} props
 * @param {import('../../services/saveRecord').Draft | null} props.draft Null closes the sheet.
 * @param {string} props.title
 * @param {() => void} props.onDismiss
 * @param {() => void} [props.onRestored]
 */
export function RestoreSheet({ draft, title, onDismiss, onRestored }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useWorkspaceClient();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const preview = useRestorePreview(draft);
  const { record, fields = [], errors = [] } = preview ?? {};

  const restore = useMutation({
    mutationFn: () => saveRecord(client, draft),
    onSuccess(restoredRecord) {
      haptics.notifySuccess();
      showToast({
        message: t('records.toasts.restored', {
          name: getRecordTitle(restoredRecord.entityType, restoredRecord, t),
        }),
      });
      onDismiss();
      onRestored?.();
    },
  });
  const closeSheet = () => {
    restore.reset();
    onDismiss();
  };

  return (
    <BottomSheet
      visible={preview !== null}
      onDismiss={closeSheet}
      title={title}
      subtitle={record && getRecordTitle(record.entityType, record, t)}
      leading={<IconCircle icon="restore" size={48} />}
      helpTopic="audit.restore"
      closeButton={false}
      footer={
        <>
          <Button
            label={t('records.actions.restore')}
            disabled={fields.length === 0 || errors.length > 0}
            loading={restore.isPending}
            onPress={() => restore.mutate()}
          />
          <Button variant="text" label={t('common.cancel')} onPress={closeSheet} />
        </>
      }
    >
      <View style={styles.content}>
        {errors.map((error) => (
          <RestoreErrorNotice key={error.fieldName} draft={draft} error={error} />
        ))}
        {restore.isError && errors.length === 0 && (
          <Notice tone="error" title={t('errors.storage_failed')} />
        )}
        {record?.deleted && errors.length === 0 && (
          <Notice message={t('audit.restore.restoresRecord')} />
        )}
        {fields.length === 0 ? (
          <Notice tone="success" message={t('audit.restore.unchanged')} />
        ) : (
          <FieldChangeTable
            outlined
            fields={fields}
            columnTitles={[t('audit.restore.now'), t('audit.restore.after')]}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md },
}));
