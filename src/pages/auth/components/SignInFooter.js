import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatServerUrl } from '../../../services/session/serverAddress';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** @param {{ serverUrl: string, onCreateAccount: () => void, onChangeServer: () => void }} props */
export function SignInFooter({ serverUrl, onCreateAccount, onChangeServer }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        <AppText color="textSecondary">{t('auth.signIn.newUser')}</AppText>
        <Touchable onPress={onCreateAccount} style={styles.link}>
          <AppText variant="label" color="primary">
            {t('auth.signIn.createAccount')}
          </AppText>
        </Touchable>
      </View>
      <Touchable onPress={onChangeServer} style={styles.link}>
        <Icon name="server-outline" size={14} />
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.server}>
          {serverUrl
            ? t('auth.server.current', { address: formatServerUrl(serverUrl) })
            : t('auth.server.missing')}
        </AppText>
        <Icon name="chevron-down" size={14} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  footer: { marginTop: 'auto', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  server: { flexShrink: 1 },
}));
