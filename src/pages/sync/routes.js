import { SyncScreen } from './SyncScreen';

export const routes = [{ name: 'Sync', component: SyncScreen, helpTopic: 'sync.screen' }];
