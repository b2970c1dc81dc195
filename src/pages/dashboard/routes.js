import { DashboardScreen } from './DashboardScreen';

export const routes = [
  { name: 'Dashboard', component: DashboardScreen, helpTopic: 'dashboard.screen' },
];
