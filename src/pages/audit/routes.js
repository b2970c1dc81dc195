import { AuditEntryScreen } from './AuditEntryScreen';
import { AuditTrailScreen } from './AuditTrailScreen';
import { RecordHistoryScreen } from './RecordHistoryScreen';

export const routes = [
  { name: 'AuditTrail', component: AuditTrailScreen, helpTopic: 'audit.trail' },
  { name: 'AuditEntry', component: AuditEntryScreen, helpTopic: 'audit.entry' },
  { name: 'RecordHistory', component: RecordHistoryScreen, helpTopic: 'audit.history' },
];
