import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Notice } from '../../../components/Notice';
import { useAdapters } from '../../../hooks/useAdapters';
import { useToast } from '../../../hooks/useToast';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';

/**
 * Shows a new token's secret, with the server address that the app needs too.
 * @param {object} props
 * @param {import('../../../api/generated/types').components['schemas']['CreatedAppToken']} props.appToken
 * @param {boolean} props.visible
 * @param {() => void} props.onDismiss
 */
export function CreatedTokenSheet({ appToken, visible, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const { shareText } = useAdapters();
  const { serverUrl } = useWorkspaceClient().session;
  const connectionValues = [
    { label: t('team.apps.token'), value: appToken.token },
    { label: t('auth.server.address'), value: serverUrl },
  ];

  const shareToken = () =>
    shareText(appToken.token).catch(() => showToast({ message: t('errors.unknown') }));

  return (
    <BottomSheet
      visible={visible}
      onDismiss={onDismiss}
      leading={<IconCircle icon="key-variant" tone="success" size={48} />}
      title={t('team.apps.createdTitle')}
      subtitle={t('team.apps.createdSubtitle', { name: appToken.name })}
      helpTopic="team.appToken"
      closeButton={false}
      footer={
        <>
          <Button icon="share-variant-outline" label={t('team.apps.share')} onPress={shareToken} />
          <Button variant="text" label={t('common.done')} onPress={onDismiss} />
        </>
      }
    >
      <Card outlined dividerInset={spacing.lg}>
        {connectionValues.map(({ label, value }) => (
          <View key={label} style={styles.value}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText selectable tabular weight="medium">
              {value}
            </AppText>
          </View>
        ))}
      </Card>
      <Notice
        tone="warning"
        title={t('team.apps.shownOnceTitle')}
        message={t('team.apps.shownOnceMessage')}
        style={styles.notice}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(() => ({
  value: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  notice: { marginTop: spacing.md },
}));
