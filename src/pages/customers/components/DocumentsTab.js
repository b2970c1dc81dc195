import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { DocumentModals } from '../../../components/documents/DocumentModals';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { EmptyState } from '../../../components/EmptyState';
import { FileSourceSheets } from '../../../components/files/FileSourceSheets';
import { IconButton } from '../../../components/IconButton';
import { useDocumentActions } from '../../../hooks/useDocumentActions';
import { useDocumentUpload } from '../../../hooks/useDocumentUpload';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { AttachDocumentSheet } from './AttachDocumentSheet';
import { PagedRows } from './PagedRows';

/** Below a longer list, the buttons would be out of sight. */
const MAX_ROW_COUNT_ABOVE_BUTTONS = 4;

/** @typedef {import('../../../entities/types').EntityRecord} EntityRecord */

/** @param {{ customer: EntityRecord, documents: EntityRecord[] }} props */
export function DocumentsTab({ customer, documents }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRecord } = useRecordNavigation();
  const { actions, modal } = useDocumentActions();
  const { openPicker, isProcessing, sheetProps } = useDocumentUpload(customer.id);
  const [isAttachSheetOpen, setIsAttachSheetOpen] = useState(false);
  const hasButtonsFirst = documents.length > MAX_ROW_COUNT_ABOVE_BUTTONS;

  const renderRow = (document) => (
    <DocumentRow
      record={document}
      compact
      onPress={() => openRecord(document)}
      control={
        <IconButton
          icon="dots-vertical"
          size={20}
          label={t('documents.actions.menu', { name: document.title })}
          onPress={() => actions.openMenu(document)}
        />
      }
    />
  );

  const buttons = (
    <View style={[styles.buttons, hasButtonsFirst && styles.firstButtons]}>
      <Button
        variant="tonal"
        icon="paperclip"
        label={t('customers.documents.attach')}
        disabled={customer.deleted}
        onPress={() => setIsAttachSheetOpen(true)}
        style={styles.button}
      />
      <Button
        variant="tonal"
        icon="tray-arrow-up"
        label={t('customers.documents.upload')}
        disabled={customer.deleted}
        loading={isProcessing}
        onPress={openPicker}
        style={styles.button}
      />
    </View>
  );

  return (
    <View>
      {hasButtonsFirst && buttons}
      <PagedRows records={documents} renderRow={renderRow} />
      {documents.length === 0 && (
        <View style={styles.emptyState}>
          <EmptyState
            compact
            icon="folder-outline"
            title={t('customers.documents.emptyTitle')}
            message={t('customers.documents.emptyMessage')}
            help={{ label: t('customers.documents.help'), topic: 'customers.documents' }}
          />
        </View>
      )}
      {!hasButtonsFirst && buttons}
      <AttachDocumentSheet
        visible={isAttachSheetOpen}
        customerId={customer.id}
        onSelect={(document) => actions.requestCustomerChange(document, customer.id)}
        onUpload={openPicker}
        onDismiss={() => setIsAttachSheetOpen(false)}
      />
      <FileSourceSheets {...sheetProps} />
      <DocumentModals actions={actions} modal={modal} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  emptyState: { marginBottom: -spacing.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 6,
  },
  firstButtons: { paddingTop: spacing.md, paddingBottom: 6 },
  button: { flexGrow: 1, minWidth: '45%' },
}));
