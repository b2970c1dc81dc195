import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { useMembership } from '../../hooks/useSync';
import { InviteSheet } from './components/InviteSheet';
import { QueryFallback } from './components/QueryFallback';
import { TeamLists } from './components/TeamLists';
import { useOverlay } from './hooks/useOverlay';
import { useTeamQuery } from './hooks/useTeamQueries';
import { useTeamStyles } from './styles/TeamStyles';

export function TeamScreen() {
  const { t } = useTranslation();
  const styles = useTeamStyles();
  const { name, isAdmin } = useMembership();
  const { openOverlay, getOverlayProps } = useOverlay();
  const teamQuery = useTeamQuery();

  return (
    <Screen
      header={<AppHeader title={t('team.title')} subtitle={name} helpTopic="team.team" />}
      footer={
        isAdmin &&
        teamQuery.isSuccess && (
          <BottomBar>
            <Button
              icon="account-plus-outline"
              label={t('team.invitations.invite')}
              onPress={() => openOverlay('invite')}
            />
          </BottomBar>
        )
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        {teamQuery.isSuccess ? (
          <TeamLists {...teamQuery.data} />
        ) : (
          <QueryFallback query={teamQuery} offlineMessage={t('team.members.offline')} />
        )}
      </FormScrollView>
      <InviteSheet {...getOverlayProps('invite')} />
    </Screen>
  );
}
