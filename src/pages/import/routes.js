import { ImportScreen } from './ImportScreen';

export const routes = [{ name: 'Import', component: ImportScreen, helpTopic: 'import.screen' }];
