import { RecordEditorGate } from '../../components/records/RecordEditorGate';
import { RecordEditorScaffold } from '../../components/records/RecordEditorScaffold';
import { RecordFields } from '../../components/records/RecordFields';
import { useRecordForm } from '../../hooks/useRecordForm';
import { LayoutPreview } from './components/LayoutPreview';

export function InvoiceLayoutEditorScreen({ route: { params } }) {
  return (
    <RecordEditorGate entityType="invoiceLayout" id={params?.id}>
      <InvoiceLayoutEditor params={params} />
    </RecordEditorGate>
  );
}

function InvoiceLayoutEditor({ params }) {
  const form = useRecordForm({ ...params, entityType: 'invoiceLayout' });

  return (
    <RecordEditorScaffold form={form}>
      <LayoutPreview form={form} />
      <RecordFields form={form} />
    </RecordEditorScaffold>
  );
}
