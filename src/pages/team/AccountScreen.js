import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../../components/FormScrollView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { AccountHeader } from './components/AccountHeader';
import { DeviceSection } from './components/DeviceSection';
import { OpenWorkspaceSection } from './components/OpenWorkspaceSection';
import { ProfileSection } from './components/ProfileSection';
import { WorkspaceSection } from './components/WorkspaceSection';
import { useDevicesQuery } from './hooks/useTeamQueries';
import { useTeamStyles } from './styles/TeamStyles';

export function AccountScreen() {
  const { t } = useTranslation();
  const styles = useTeamStyles();
  const devicesQuery = useDevicesQuery();
  const isOffline = devicesQuery.error?.code === 'offline';

  return (
    <Screen header={<AccountHeader />}>
      <FormScrollView contentContainerStyle={styles.content}>
        {isOffline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            title={t('team.account.offlineTitle')}
            message={t('team.account.offlineMessage')}
            style={styles.block}
          />
        )}
        <ProfileSection isOffline={isOffline} />
        <WorkspaceSection />
        <OpenWorkspaceSection isOffline={isOffline} />
        <DeviceSection query={devicesQuery} />
        <SignOutButton variant="outlined" icon="logout" style={styles.signOut} />
      </FormScrollView>
    </Screen>
  );
}
