import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { InvitationList } from '../../../components/InvitationList';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { WorkspaceList } from '../../../components/WorkspaceList';
import { useSessionState } from '../../../hooks/useSession';
import { selectAvailableWorkspaces } from '../../../stores/sessionStore';
import { useTeamStyles } from '../styles/TeamStyles';

/** The workspace switcher, with the invitations that the user has received. */
export function WorkspaceSection() {
  const { t } = useTranslation();
  const styles = useTeamStyles();
  const navigation = useNavigation();
  const workspaces = useSessionState(selectAvailableWorkspaces);

  return (
    <>
      <SectionHeader title={t('team.workspaces.title')} helpTopic="team.workspaces" />
      <WorkspaceList workspaces={workspaces}>
        <ListRow
          leading={<IconCircle icon="plus" tone="neutral" />}
          title={t('team.workspaces.create')}
          chevron
          onPress={() => navigation.navigate('NewWorkspace')}
        />
      </WorkspaceList>
      <InvitationList style={styles.block} />
    </>
  );
}
