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
import { useSyncState } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { describeExportScope } from '../../../services/reports/auditReport';
import { selectIsHistoryComplete } from '../../../stores/syncStore';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';

/**
 * Shows what an export of the trail will cover, and runs it. Closing the sheet cancels the export.
 * Other props go to `BottomSheet`.
 * @param {object} props
 * @param {import('../../../services/audit/auditSelection').AuditSelection} props.selection
 * @param {object} props.exportTask From `usePdfExport` or `useCsvExport`.
 * @param {string} props.icon
 * @param {{ icon: string, label: string, busyLabel: string }} props.button
 * @param {() => void} props.onDismiss
 */
export function ExportSheet({ selection, exportTask, icon, button, onDismiss, ...sheetProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = describeExportScope(selection, useToday(), useFormatContext());
  const { isExporting, errorMessage, startExport, cancelExport } = exportTask;
  const progressLabel = useSyncState(selectIsHistoryComplete)
    ? button.busyLabel
    : t('reports.audit.waiting');

  const cancelAndClose = () => {
    cancelExport();
    onDismiss();
  };

  return (
    <BottomSheet
      {...sheetProps}
      onDismiss={cancelAndClose}
      leading={<IconCircle icon={icon} size={48} />}
      closeButton={false}
      footer={
        <>
          <Button
            icon={button.icon}
            label={isExporting ? progressLabel : button.label}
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
