import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useFailedItem } from '../../../hooks/useRecords';
import { useMembership } from '../../../hooks/useSync';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { getErrorMessage } from '../../../utils/errorMessage';

/**
 * Says that the server rejected a change, or that the user's role makes the settings read-only.
 * @param {{ settings: import('../../../entities/types').EntityRecord }} props
 */
export function SettingsNotices({ settings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();
  const failedItem = useFailedItem('settings', settings.id);

  return (
    <>
      {failedItem && (
        <Notice
          tone="error"
          title={t('records.editor.failedTitle')}
          message={getErrorMessage(failedItem.error, t)}
          action={{ label: t('sync.open'), onPress: () => navigation.navigate('Sync') }}
          style={styles.notice}
        />
      )}
      {!isAdmin && (
        <Notice icon="lock-outline" message={t('settings.readOnly')} style={styles.notice} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginTop: spacing.md },
}));
