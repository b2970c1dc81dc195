import { InvoiceLayoutEditorScreen } from './InvoiceLayoutEditorScreen';
import { InvoiceLayoutsScreen } from './InvoiceLayoutsScreen';

export const routes = [
  { name: 'InvoiceLayouts', component: InvoiceLayoutsScreen, helpTopic: 'invoiceLayout.list' },
  {
    name: 'InvoiceLayoutEditor',
    component: InvoiceLayoutEditorScreen,
    helpTopic: 'invoiceLayout.editor',
  },
];
