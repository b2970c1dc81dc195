import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useSessionState } from '../../../hooks/useSession';

/** Says that the session expired, and how many unsynced changes wait for the next sign-in. */
export function EndedSessionNotice() {
  const { t } = useTranslation();
  const endedSession = useSessionState((state) => state.endedSession);

  if (!endedSession) return null;
  const { reason, email, unsyncedCount: count } = endedSession;
  if (reason === 'signedOut' && count === 0) return null;
  return (
    <Notice
      title={t(`auth.endedSession.${reason}`)}
      message={
        count > 0
          ? t('auth.endedSession.keptChanges', { count, email })
          : t('auth.endedSession.signInAgain')
      }
    />
  );
}
