import { AccessLostScreen } from './AccessLostScreen';
import { CheckMailScreen } from './CheckMailScreen';
import { FirstSyncScreen } from './FirstSyncScreen';
import { InvitationsScreen } from './InvitationsScreen';
import { RequestMailScreen } from './RequestMailScreen';
import { SetPasswordScreen } from './SetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { WorkspaceClearedScreen } from './WorkspaceClearedScreen';
import { WorkspaceSetupScreen } from './WorkspaceSetupScreen';

/** `phases` are the session phases in which a screen exists. A phase starts on its first screen. */
export const routes = [
  { name: 'SignIn', component: SignInScreen, helpTopic: 'auth.signIn', phases: ['signedOut'] },
  {
    name: 'RequestMail',
    component: RequestMailScreen,
    helpTopic: 'auth.createAccount',
    phases: ['signedOut'],
  },
  {
    name: 'CheckMail',
    component: CheckMailScreen,
    helpTopic: 'auth.checkMail',
    phases: ['signedOut'],
  },
  {
    name: 'SetPassword',
    component: SetPasswordScreen,
    helpTopic: 'auth.setPassword',
    phases: ['settingPassword'],
  },
  {
    name: 'Invitations',
    component: InvitationsScreen,
    helpTopic: 'auth.invitations',
    phases: ['invited'],
  },
  {
    name: 'WorkspaceSetup',
    component: WorkspaceSetupScreen,
    helpTopic: 'auth.workspaceSetup',
    phases: ['invited', 'withoutWorkspace'],
  },
  {
    name: 'FirstSync',
    component: FirstSyncScreen,
    helpTopic: 'auth.firstSync',
    phases: ['firstSync'],
  },
  {
    name: 'AccessLost',
    component: AccessLostScreen,
    helpTopic: 'auth.accessLost',
    phases: ['accessLost'],
  },
  {
    name: 'WorkspaceCleared',
    component: WorkspaceClearedScreen,
    helpTopic: 'auth.accessLost',
    phases: ['workspaceCleared'],
  },
];
