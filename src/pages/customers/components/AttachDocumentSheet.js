import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { SheetList } from '../../../components/SheetList';
import { useDocuments } from '../../../hooks/useDocuments';
import { usePagedList } from '../../../hooks/usePagedList';
import { useRecords } from '../../../hooks/useRecords';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * A choice among the documents that a customer does not have. A tap closes the sheet.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.customerId
 * @param {(document: import('../../../entities/types').EntityRecord) => void} props.onSelect
 * @param {() => void} props.onUpload
 * @param {() => void} props.onDismiss
 */
export function AttachDocumentSheet({ visible, customerId, onSelect, onUpload, onDismiss }) {
  const { t } = useTranslation();
  const hasOptions = useRecords('document').some((document) => document.customerId !== customerId);

  return (
    <BottomSheet
      visible={visible}
      title={t('customers.documents.attachTitle')}
      helpTopic="customers.documents"
      scrollable={!hasOptions}
      tall={hasOptions}
      onDismiss={onDismiss}
    >
      {hasOptions ? (
        <DocumentOptions
          customerId={customerId}
          onSelect={(document) => {
            onDismiss();
            onSelect(document);
          }}
        />
      ) : (
        <EmptyState
          compact
          icon="folder-outline"
          title={t('customers.documents.nothingToAttachTitle')}
          message={t('customers.documents.nothingToAttachMessage')}
          action={{
            icon: 'tray-arrow-up',
            label: t('documents.actions.upload'),
            onPress() {
              onDismiss();
              onUpload();
            },
          }}
        />
      )}
    </BottomSheet>
  );
}

/** Documents without a customer come first, since attaching one of them takes it from nobody. */
function DocumentOptions({ customerId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = useDocuments({ query });
  const options = [
    ...matches.filter((document) => !document.customerId),
    ...matches.filter((document) => document.customerId && document.customerId !== customerId),
  ];
  const listProps = usePagedList(options, query);

  return (
    <>
      <SearchField
        variant="sheet"
        placeholder={t('entities.document.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <SheetList
        {...listProps}
        renderItem={({ item }) => (
          <DocumentRow record={item} onPress={() => onSelect(item)} style={styles.row} />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.noMatches}>
            {t('common.noMatches', { query })}
          </AppText>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  row: { minHeight: 68, paddingHorizontal: spacing.xl },
  noMatches: { padding: spacing.xxl },
}));
