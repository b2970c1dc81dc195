import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { WorkspaceList } from '../../../components/WorkspaceList';
import { useSessionState } from '../../../hooks/useSession';
import { useMembership } from '../../../hooks/useSync';
import { selectAvailableWorkspaces } from '../../../stores/sessionStore';

/** Offers the user's other workspaces, if any, when the open one cannot be shown. */
export function OtherWorkspaces() {
  const { t } = useTranslation();
  const membership = useMembership();
  const workspaces = useSessionState(selectAvailableWorkspaces).filter(
    ({ id }) => id !== membership.id,
  );

  if (workspaces.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('auth.otherWorkspaces')} />
      <WorkspaceList workspaces={workspaces} />
    </View>
  );
}
