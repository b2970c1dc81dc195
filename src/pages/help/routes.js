import { HelpScreen } from './HelpScreen';

export const routes = [{ name: 'Help', component: HelpScreen, helpTopic: 'help.help' }];
