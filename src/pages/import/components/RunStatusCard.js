import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';

const APPEARANCES = {
  running: { icon: 'tray-arrow-down', tone: 'primary' },
  complete: { icon: 'check', tone: 'success' },
  stopped: { icon: 'pause', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

/**
 * The progress or the outcome of saving.
 * @param {{ run: import('../hooks/useImportRun').ImportRun, rowCount: number }} props
 */
export function RunStatusCard({ run: { status, savedRowCount }, rowCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const title = t(`import.run.titles.${status}`);
  const isComplete = status === 'complete';
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <IconCircle {...APPEARANCES[status]} size={isShort ? 48 : 72} style={styles.icon} />
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText variant="input" color="textSecondary" align="center" tabular={!isComplete}>
        {t(isComplete ? 'import.run.saved' : 'import.run.progress', {
          savedRowCount,
          count: rowCount,
        })}
      </AppText>
      {!isComplete && (
        <ProgressBar progress={savedRowCount / rowCount} label={title} style={styles.progress} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxl },
  icon: { marginBottom: spacing.md },
  progress: { height: 8, alignSelf: 'stretch', marginTop: spacing.lg },
}));
