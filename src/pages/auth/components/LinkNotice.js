import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Notice } from '../../../components/Notice';
import { useSessionState } from '../../../hooks/useSession';
import { useTheme } from '../../../styles/useTheme';
import { getErrorMessage } from '../../../utils/errorMessage';

/** Shows that a magic link is being verified, or why it failed. */
export function LinkNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const linkAttempt = useSessionState((state) => state.linkAttempt);

  if (!linkAttempt) return null;
  const { error } = linkAttempt;
  if (!error) {
    const spinner = <ActivityIndicator aria-hidden color={colors.primary} />;
    return <Notice leading={spinner} title={t('auth.link.verifying')} />;
  }
  return (
    <Notice
      tone="error"
      title={t('auth.link.failed')}
      message={error.code === 'invalid_token' ? t('auth.link.expired') : getErrorMessage(error, t)}
    />
  );
}
