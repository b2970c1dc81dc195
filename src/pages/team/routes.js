import { WorkspaceSetupScreen } from '../auth/WorkspaceSetupScreen';
import { AccountScreen } from './AccountScreen';
import { ConnectedAppsScreen } from './ConnectedAppsScreen';
import { TeamScreen } from './TeamScreen';

export const routes = [
  { name: 'Team', component: TeamScreen, helpTopic: 'team.team' },
  { name: 'Account', component: AccountScreen, helpTopic: 'team.account' },
  { name: 'ConnectedApps', component: ConnectedAppsScreen, helpTopic: 'team.connectedApps' },
  { name: 'NewWorkspace', component: WorkspaceSetupScreen, helpTopic: 'auth.workspaceSetup' },
];
