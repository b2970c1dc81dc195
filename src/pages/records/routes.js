import { RecordEditorScreen } from './RecordEditorScreen';
import { RecordListScreen } from './RecordListScreen';
import { ReferrersScreen } from './ReferrersScreen';

export const routes = [
  { name: 'RecordList', component: RecordListScreen, helpTopic: 'records.list' },
  { name: 'RecordEditor', component: RecordEditorScreen, helpTopic: 'records.editor' },
  { name: 'Referrers', component: ReferrersScreen, helpTopic: 'records.referrers' },
];
