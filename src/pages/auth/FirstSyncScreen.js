import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { ErrorState } from '../../components/ErrorState';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { useMembership, useSyncStatus } from '../../hooks/useSync';
import { useWorkspaceClient } from '../../hooks/useWorkspaceClient';
import { requestSync } from '../../sync/startSync';
import { getErrorMessage } from '../../utils/errorMessage';
import { DownloadProgress } from './components/DownloadProgress';
import { OtherWorkspaces } from './components/OtherWorkspaces';
import { useStepStyles } from './styles/StepStyles';

/** Shown until this device has every record of the workspace. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const client = useWorkspaceClient();
  const { name } = useMembership();
  const { errorCode, recordProgress } = useSyncStatus();
  const isOffline = errorCode === 'offline';

  return (
    <Screen header={<AppHeader navigationIcon="none" title={name} helpTopic="auth.firstSync" />}>
      <FormScrollView contentContainerStyle={styles.content}>
        {errorCode ? (
          <>
            <ErrorState
              icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
              tone="warning"
              title={t(isOffline ? 'errors.offline' : 'auth.firstSync.paused')}
              message={
                isOffline ? t('auth.firstSync.offline') : getErrorMessage({ code: errorCode }, t)
              }
              onRetry={() => requestSync(client)}
            />
            <OtherWorkspaces />
            <SignOutButton />
          </>
        ) : (
          <DownloadProgress progress={recordProgress} />
        )}
      </FormScrollView>
    </Screen>
  );
}
