import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

/** @param {{ transferredBytes: number, sizeBytes: number, label: string }} props `label` is for screen readers. */
export function TransferProgress({ transferredBytes, sizeBytes, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  return (
    <View style={styles.row}>
      <ProgressBar
        progress={transferredBytes / Math.max(sizeBytes, 1)}
        label={label}
        style={styles.bar}
      />
      <AppText variant="caption" color="textSecondary" tabular>
        {t('documents.upload.progress', {
          transferred: formatFileSize(transferredBytes),
          size: formatFileSize(sizeBytes),
        })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  bar: { flex: 1 },
}));
