import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { saveSession } from '../../services/session/sessionClient';

/** Tells a removed member that their fully synced workspace is no longer on this device. */
export function WorkspaceClearedScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const session = useSession();
  const name = useSessionState((state) => state.clearedWorkspaceName);

  const closeScreen = () =>
    saveSession(session, { clearedWorkspaceName: null }).catch(() =>
      showToast({ message: t('errors.storage_failed') }),
    );

  return (
    <Screen
      header={<AppHeader navigationIcon="none" title={name} helpTopic="auth.accessLost" />}
      footer={
        <BottomBar note={t('auth.accessLost.cleared')}>
          <Button label={t('auth.accessLost.continue')} onPress={closeScreen} />
        </BottomBar>
      }
    >
      <FormScrollView>
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('auth.accessLost.removed.title')}
          message={t('auth.accessLost.removed.message', { name })}
        />
      </FormScrollView>
    </Screen>
  );
}
