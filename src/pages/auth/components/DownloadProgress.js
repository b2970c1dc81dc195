import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { useRecordCounts } from '../../../hooks/useRecords';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** @param {{ progress: number }} props `progress` runs from 0 to 1. */
export function DownloadProgress({ progress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const recordCount = Object.values(useRecordCounts()).reduce((sum, count) => sum + count, 0);

  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          icon="cloud-download-outline"
          title={t('auth.firstSync.title')}
          message={t('auth.firstSync.message')}
        />
      </View>
      <ProgressBar progress={progress} label={t('auth.firstSync.title')} style={styles.bar} />
      <AppText variant="bodySmall" color="textSecondary" align="center" tabular>
        {recordCount > 0
          ? t('auth.firstSync.recordCount', { count: recordCount })
          : t('auth.firstSync.connecting')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center' },
  bar: {
    width: 232,
    height: 6,
    alignSelf: 'center',
    marginBottom: spacing.md,
    backgroundColor: colors.fieldBorder,
  },
}));
