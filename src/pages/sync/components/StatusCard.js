import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { useSyncStatus } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { requestSync } from '../../../sync/startSync';
import { useFormatRecentTime } from '../hooks/useFormatRecentTime';

const APPEARANCES = {
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  retrying: { icon: 'cloud-refresh-outline', tone: 'warning' },
  pending: { icon: 'cloud-sync-outline', tone: 'primary' },
  pendingAndFailed: { icon: 'cloud-sync-outline', tone: 'primary' },
  failed: { icon: 'cloud-alert-outline', tone: 'error' },
};

function getState({ connection, pendingCount, failedCount }) {
  if (pendingCount > 0) return failedCount > 0 ? 'pendingAndFailed' : 'pending';
  if (failedCount > 0) return 'failed';
  return connection === 'online' ? 'synced' : connection;
}

function getStatusText(state, { pendingCount, failedCount }, t) {
  const pendingText = t('sync.status.pending', { count: pendingCount });
  const failedText = t('sync.status.failed', { count: failedCount });
  if (state === 'pending') return pendingText;
  if (state === 'failed') return failedText;
  return t(`sync.status.${state}`, { pendingText, failedText });
}

/** @param {{ pendingCount: number, failedCount: number }} props */
export function StatusCard({ pendingCount, failedCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useWorkspaceClient();
  const formatTime = useFormatRecentTime('dateTime');
  const { connection, errorCode, isSyncing, lastSyncedAt } = useSyncStatus();
  const state = getState({ connection, pendingCount, failedCount });
  const details = [
    lastSyncedAt
      ? t('sync.status.lastSynced', { time: formatTime(lastSyncedAt) })
      : t('sync.status.firstSync'),
    errorCode && t([`sync.connection.${errorCode}`, 'sync.connection.unknown']),
  ];

  return (
    <Card padded style={styles.card}>
      <View accessible aria-live="polite" style={styles.status}>
        <IconCircle {...APPEARANCES[connection === 'offline' ? 'offline' : state]} />
        <View style={styles.texts}>
          <AppText variant="title">
            {getStatusText(state, { pendingCount, failedCount }, t)}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <Button
        icon="sync"
        label={t(isSyncing ? 'sync.syncing' : 'sync.syncNow')}
        loading={isSyncing}
        onPress={() => requestSync(client)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 14 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
