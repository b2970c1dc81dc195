import { RecordListScaffold } from '../../components/records/RecordListScaffold';
import { useRecordList } from '../../hooks/useRecordList';
import { InvoiceLayoutRow, LAYOUT_ROW_DIVIDER_INSET } from './components/InvoiceLayoutRow';

export function InvoiceLayoutsScreen() {
  const list = useRecordList('invoiceLayout');

  return (
    <RecordListScaffold
      list={list}
      Row={InvoiceLayoutRow}
      dividerInset={LAYOUT_ROW_DIVIDER_INSET}
    />
  );
}
