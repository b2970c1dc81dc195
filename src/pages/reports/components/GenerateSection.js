import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useRecordsQuery } from '../../../hooks/useRecords';
import { listReportRecords } from '../../../services/reports/reportRecords';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * "Generate PDF", with the number of records that it will print.
 * @param {{ report: import('../hooks/useReport').Report }} props
 */
export function GenerateSection({ report: { options, isExporting, errorMessage, startExport } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useRecordsQuery(
    useCallback((client) => listReportRecords(client, options).length, [options]),
  );
  const recordCount = t(`entities.${options.entityType}.count`, { count });

  return (
    <View style={styles.section}>
      <ErrorNotice message={errorMessage} />
      <Button
        icon="file-document-outline"
        label={t(isExporting ? 'reports.generating' : 'reports.generate')}
        loading={isExporting}
        disabled={count === 0}
        onPress={startExport}
      />
      <View accessible aria-live="polite">
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {count > 0 ? t('reports.summary', { recordCount }) : t('reports.noMatches')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
