import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppHeader } from '../../../components/AppHeader';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { useMembership } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes } from '../../../styles/tokens';

/** The header of Account, with the user's name and address. */
export function AccountHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName } = useMembership();
  const { email } = useWorkspaceClient().session.user;

  return (
    <AppHeader title={t('team.account.title')} helpTopic="team.account">
      <View style={styles.row}>
        <Avatar name={displayName} tone="primary" size={56} style={styles.avatar} />
        <View style={styles.texts}>
          <AppText
            variant="headline"
            color="onHeader"
            maxFontSizeMultiplier={sizes.maxHeaderFontScale}
            numberOfLines={2}
          >
            {displayName}
          </AppText>
          <AppText
            color="onHeaderSecondary"
            maxFontSizeMultiplier={sizes.maxHeaderFontScale}
            numberOfLines={1}
          >
            {email}
          </AppText>
        </View>
      </View>
    </AppHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: { backgroundColor: colors.headerField },
  texts: { flex: 1, gap: 2 },
}));
