import { CustomerDetailScreen } from './CustomerDetailScreen';

export const routes = [
  { name: 'CustomerDetail', component: CustomerDetailScreen, helpTopic: 'customers.detail' },
];
