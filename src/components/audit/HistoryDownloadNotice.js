import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncState } from '../../hooks/useSync';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';

function selectDownload({ checkpoint, connection }) {
  return {
    downloadedCount: checkpoint.auditSequence,
    totalCount: checkpoint.latestSequence,
    isOffline: connection === 'offline',
  };
}

/**
 * Shows how much of the audit trail is on this device, and nothing once all of it is.
 * @param {{ style?: object }} props
 */
export function HistoryDownloadNotice({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { downloadedCount, totalCount, isOffline } = useSyncState(selectDownload);
  if (downloadedCount >= totalCount) return null;
  const title = t(isOffline ? 'audit.download.pausedTitle' : 'audit.download.title');

  return (
    <View style={[styles.container, style]}>
      <Notice
        icon="cloud-download-outline"
        title={title}
        message={t('audit.download.message', { downloadedCount, totalCount })}
      />
      <ProgressBar progress={downloadedCount / totalCount} label={title} style={styles.progress} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { borderRadius: radii.field, backgroundColor: colors.primaryContainer },
  progress: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    backgroundColor: colors.surface,
  },
}));
