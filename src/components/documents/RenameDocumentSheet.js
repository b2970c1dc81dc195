import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFieldLabel } from '../../entities/labels';
import { useWorkspaceClient } from '../../hooks/useWorkspaceClient';
import { saveRecord } from '../../services/saveRecord';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { getSaveErrorMessage } from '../../utils/errorMessage';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { FormField } from '../FormField';

/** @param {{ visible: boolean, document: import('../../entities/types').EntityRecord, onDismiss: () => void }} props */
export function RenameDocumentSheet({ visible, document, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useWorkspaceClient();
  const [typedTitle, setTypedTitle] = useState(null);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const title = typedTitle ?? document.title;

  const rename = useMutation({
    mutationFn: () =>
      saveRecord(client, { entityType: 'document', id: document.id, values: { title } }),
    onSuccess: closeSheet,
  });

  function closeSheet() {
    setTypedTitle(null);
    setIsDiscardDialogOpen(false);
    rename.reset();
    onDismiss();
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t('documents.rename.title')}
        footer={<Button label={t('common.save')} onPress={() => rename.mutate()} />}
        onDismiss={title === document.title ? closeSheet : () => setIsDiscardDialogOpen(true)}
      >
        <View style={styles.field}>
          <FormField
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            label={getFieldLabel('document', 'title', t)}
            helpTopic="document.title"
            value={title}
            error={rename.error ? getSaveErrorMessage(rename.error, t) : undefined}
            onChangeText={(text) => {
              setTypedTitle(text);
              rename.reset();
            }}
            onSubmitEditing={() => rename.mutate()}
          />
        </View>
      </BottomSheet>
      <ConfirmDialog
        visible={isDiscardDialogOpen}
        destructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={closeSheet}
        onDismiss={() => setIsDiscardDialogOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { paddingTop: spacing.xs },
}));
