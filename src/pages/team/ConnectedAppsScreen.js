import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { useMembership } from '../../hooks/useSync';
import { AppTokenSection } from './components/AppTokenSection';
import { ConnectAppSheet } from './components/ConnectAppSheet';
import { CreatedTokenSheet } from './components/CreatedTokenSheet';
import { QueryFallback } from './components/QueryFallback';
import { useOverlay } from './hooks/useOverlay';
import { useAppTokensQuery } from './hooks/useTeamQueries';
import { useTeamStyles } from './styles/TeamStyles';

export function ConnectedAppsScreen() {
  const { t } = useTranslation();
  const styles = useTeamStyles();
  const { name } = useMembership();
  const { item: createdToken, openOverlay, getOverlayProps } = useOverlay();
  const appTokensQuery = useAppTokensQuery();

  return (
    <Screen
      header={
        <AppHeader title={t('team.apps.title')} subtitle={name} helpTopic="team.connectedApps" />
      }
      footer={
        appTokensQuery.isSuccess && (
          <BottomBar>
            <Button
              icon="plus"
              label={t('team.apps.connect')}
              onPress={() => openOverlay('connect')}
            />
          </BottomBar>
        )
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        {appTokensQuery.isSuccess ? (
          <AppTokenSection appTokens={appTokensQuery.data} />
        ) : (
          <QueryFallback query={appTokensQuery} offlineMessage={t('team.apps.offline')} />
        )}
      </FormScrollView>
      <ConnectAppSheet
        {...getOverlayProps('connect')}
        onCreated={(appToken) => openOverlay('created', appToken)}
      />
      {createdToken && (
        <CreatedTokenSheet {...getOverlayProps('created')} appToken={createdToken} />
      )}
    </Screen>
  );
}
