import { HomeScreen } from './HomeScreen';

export const routes = [{ name: 'Home', component: HomeScreen, helpTopic: 'home.screen' }];
