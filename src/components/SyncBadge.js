import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSync';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 8, bottom: 8 };
const MAX_FONT_SCALE = 1.3;
const APPEARANCES = {
  synced: { icon: 'cloud-check-outline', fill: 'headerBadge', content: 'onHeader' },
  pending: { icon: 'cloud-sync-outline', fill: 'headerBadge', content: 'onHeader' },
  retrying: { icon: 'cloud-refresh-outline', fill: 'headerBadge', content: 'onHeader' },
  offline: { icon: 'cloud-off-outline', fill: 'offline', content: 'onOffline' },
  failed: { icon: 'alert-circle-outline', fill: 'errorContainer', content: 'error' },
};

function getBadgeState({ connection, pendingCount, failedCount }) {
  if (connection === 'offline') return 'offline';
  if (pendingCount > 0) return 'pending';
  if (failedCount > 0) return 'failed';
  return connection === 'retrying' ? 'retrying' : 'synced';
}

/** Shows the sync status in a header, and opens the Sync screen. */
export function SyncBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();
  const status = useSyncStatus();

  const badgeState = getBadgeState(status);
  const { icon, fill, content } = APPEARANCES[badgeState];
  const count = badgeState === 'failed' ? status.failedCount : status.pendingCount;

  return (
    <Touchable
      accessibilityHint={t('home.badge.hint')}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.badge, { backgroundColor: colors[fill] }]}
    >
      {!isNarrow && <Icon name={icon} size={17} color={content} style={styles.icon} />}
      <AppText
        variant="bodySmall"
        weight="semibold"
        color={content}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`home.badge.${badgeState}`, { count })}
      </AppText>
      {badgeState !== 'failed' && status.failedCount > 0 && (
        <AppText
          aria-label={t('home.badge.failed', { count: status.failedCount })}
          variant="caption"
          weight="bold"
          color="error"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.failedCount}
        >
          {status.failedCount}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  badge: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  icon: { marginLeft: -2 },
  failedCount: {
    minWidth: 20,
    marginRight: -6,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: colors.errorContainer,
    overflow: 'hidden',
  },
}));
