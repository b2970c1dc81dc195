import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { RecordRow } from '../../../components/records/RecordRow';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * The document's customer, with Share and Attach to customer.
 * @param {object} props
 * @param {import('../../../entities/types').EntityRecord} props.document
 * @param {import('../../../hooks/useDocumentActions').DocumentActions} props.actions
 * @param {boolean} props.canShare
 */
export function ViewerFooter({ document, actions, canShare }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const { openRecord } = useRecordNavigation();
  const customer = useRecord('customer', document.customerId);

  return (
    <BottomBar>
      {customer && (
        <RecordRow
          record={customer}
          trailing={null}
          numberOfLines={1}
          chevron
          accessibilityHint={t('documents.viewer.openCustomer')}
          onPress={() => openRecord(customer)}
          style={styles.customer}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon={isNarrow ? undefined : 'paperclip'}
          label={t(customer ? 'documents.actions.move' : 'documents.actions.attach')}
          onPress={() => actions.openCustomerPicker(document)}
          style={styles.button}
        />
        <Button
          icon="share-variant-outline"
          label={t('documents.actions.share')}
          disabled={!canShare}
          onPress={() => actions.shareDocument(document)}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  customer: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.field,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
}));
