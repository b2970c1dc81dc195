import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { FormScrollView } from '../../components/FormScrollView';
import { LoadingState } from '../../components/LoadingState';
import { LastChangeRow } from '../../components/records/LastChangeRow';
import { Screen } from '../../components/Screen';
import { useAreRecordsLoaded, useSettings } from '../../hooks/useRecords';
import { useMembership } from '../../hooks/useSync';
import { DefaultsSection } from './components/DefaultsSection';
import { PeopleSection } from './components/PeopleSection';
import { RegionSection } from './components/RegionSection';
import { SettingsNotices } from './components/SettingsNotices';
import { SettingsSection } from './components/SettingsSection';
import { WorkspaceSection } from './components/WorkspaceSection';
import { useStyles } from './styles/SettingsStyles';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name: workspaceName } = useMembership();
  const settings = useSettings();
  const isReady = useAreRecordsLoaded() && settings !== null;
  const accountAction = {
    icon: 'account-circle-outline',
    label: t('team.account.title'),
    onPress: () => navigation.navigate('Account'),
  };

  return (
    <Screen
      header={
        <AppHeader
          title={t('entities.settings.title')}
          subtitle={workspaceName}
          actions={[accountAction]}
          helpTopic="settings.screen"
        />
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        {isReady ? (
          <>
            <SettingsNotices settings={settings} />
            <WorkspaceSection />
            <DefaultsSection />
            <RegionSection settings={settings} />
            <PeopleSection />
            <SettingsSection title={t('settings.sections.history')}>
              <LastChangeRow record={settings} />
            </SettingsSection>
          </>
        ) : (
          <LoadingState style={styles.loading} />
        )}
      </FormScrollView>
    </Screen>
  );
}
