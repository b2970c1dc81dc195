import { Trans, useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSyncStatus } from '../hooks/useSync';
import { createThemedStyles } from '../styles/createThemedStyles';
import { durations } from '../styles/tokens';
import { AppText } from './AppText';

/** Slides out from under the preceding `AppHeader` while the server is unreachable. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { connection, pendingCount } = useSyncStatus();
  const isOffline = connection === 'offline';
  useAnnouncement(isOffline && t('home.badge.offline'));

  if (!isOffline) return null;
  return (
    <Animated.View entering={FadeInUp.duration(durations.medium)} style={styles.banner}>
      <AppText variant="bodySmall" weight="medium" color="onOffline" align="center">
        <Trans
          i18nKey={pendingCount > 0 ? 'home.offline.pending' : 'home.offline.idle'}
          count={pendingCount}
          components={{ bold: <AppText variant="bodySmall" weight="bold" color="onOffline" /> }}
        />
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    marginTop: -radii.header,
    paddingTop: radii.header + 7,
    paddingBottom: 7,
    paddingHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.offline,
  },
}));
