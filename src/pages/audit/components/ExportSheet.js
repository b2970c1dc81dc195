import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HistoryDownloadNotice } from '../../../components/audit/HistoryDownloadNotice';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconCircle } from '../../../components/IconCircle';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { usePdfExport } from '../../../hooks/usePdfExport';
import { useSyncState } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import {
  describeExportScope,
  exportAuditReport,
  isHistoryComplete,
} from '../../../services/reports/auditReport';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';

/**
 * Shows what an export of the trail will cover, and runs it. Closing the sheet cancels the export.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {import('../../../services/audit/auditSelection').AuditSelection} props.selection
 * @param {() => void} props.onDismiss
 */
export function ExportSheet({ visible, selection, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = describeExportScope(selection, useToday(), useFormatContext());
  const progressLabel = t(
    useSyncState(isHistoryComplete) ? 'reports.generating' : 'reports.audit.waiting',
  );
  const { isExporting, errorMessage, startExport, cancelExport } = usePdfExport(
    async (client, context, signal) => {
      const pdf = await exportAuditReport(client, selection, context, signal);
      if (!signal.aborted) onDismiss();
      return pdf;
    },
  );

  const cancelAndClose = () => {
    cancelExport();
    onDismiss();
  };

  return (
    <BottomSheet
      visible={visible}
      onDismiss={cancelAndClose}
      title={t('reports.audit.action')}
      subtitle={t('reports.audit.destination')}
      leading={<IconCircle icon="file-export-outline" size={48} />}
      helpTopic="audit.export"
      closeButton={false}
      footer={
        <>
          <Button
            icon="file-document-outline"
            label={isExporting ? progressLabel : t('reports.generate')}
            loading={isExporting}
            onPress={startExport}
          />
          <Button variant="text" label={t('common.cancel')} onPress={cancelAndClose} />
        </>
      }
    >
      <View style={styles.content}>
        <ErrorNotice message={errorMessage} />
        <HistoryDownloadNotice />
        <Card outlined dividerInset={spacing.lg}>
          {facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText weight="medium">{value}</AppText>
            </View>
          ))}
        </Card>
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(() => ({
  content: { gap: spacing.md },
  fact: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
}));
