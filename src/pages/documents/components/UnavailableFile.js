import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { TransferProgress } from '../../../components/files/TransferProgress';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconCircle } from '../../../components/IconCircle';
import { useTransferredBytes } from '../../../hooks/useUploads';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useTheme } from '../../../styles/useTheme';
import { getErrorMessage } from '../../../utils/errorMessage';

/**
 * Fills the viewer while this device has no copy: with the download's progress, or with why it failed.
 * @param {object} props
 * @param {import('../../../entities/types').EntityRecord} props.document
 * @param {import('../../../services/files/FileError').FileError | null} props.error
 * @param {() => void} props.onRetry
 */
export function UnavailableFile({ document, error, onRetry }) {
  if (!error) return <DownloadProgress document={document} />;
  return (
    <FormScrollView>
      <DownloadFailure document={document} error={error} onRetry={onRetry} />
    </FormScrollView>
  );
}

function DownloadProgress({ document: { fileKey, sizeBytes } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const transferredBytes = useTransferredBytes(fileKey);
  const label = t('documents.viewer.downloading');

  return (
    <View style={styles.progress}>
      {transferredBytes === undefined ? (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      ) : (
        <>
          <IconCircle icon="cloud-download-outline" size={56} />
          <AppText variant="title">{label}</AppText>
          <TransferProgress
            transferredBytes={transferredBytes}
            sizeBytes={sizeBytes}
            label={label}
          />
        </>
      )}
    </View>
  );
}

function DownloadFailure({ document, error, onRetry }) {
  const { t } = useTranslation();

  if (error.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('documents.viewer.offlineTitle')}
        message={t('documents.viewer.offlineMessage')}
        action={{ variant: 'tonal', icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (error.code !== 'file_not_uploaded') {
    return (
      <ErrorState
        title={t('documents.viewer.errorTitle')}
        message={getErrorMessage(error, t)}
        onRetry={onRetry}
      />
    );
  }
  return document.uploadState === 'failed' ? (
    <ErrorState
      title={t('documents.upload.failed')}
      message={t('documents.viewer.uploadFailedMessage')}
    />
  ) : (
    <EmptyState
      icon="cloud-clock-outline"
      tone="warning"
      title={t('documents.viewer.notUploadedTitle')}
      message={t('documents.viewer.notUploadedMessage')}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  progress: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: 2 * spacing.xxl,
  },
}));
