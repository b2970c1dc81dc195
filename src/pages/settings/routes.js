import { SettingsScreen } from './SettingsScreen';

export const routes = [
  { name: 'Settings', component: SettingsScreen, helpTopic: 'settings.screen' },
];
