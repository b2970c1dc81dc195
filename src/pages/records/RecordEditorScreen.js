import { RecordEditorGate } from '../../components/records/RecordEditorGate';
import { RecordEditorScaffold } from '../../components/records/RecordEditorScaffold';
import { RecordFields } from '../../components/records/RecordFields';
import { useRecordForm } from '../../hooks/useRecordForm';
import { COMPONENTS_BY_ENTITY_TYPE } from './typeComponents';

export function RecordEditorScreen({ route: { params } }) {
  return (
    <RecordEditorGate entityType={params.entityType} id={params.id}>
      <RecordEditor params={params} />
    </RecordEditorGate>
  );
}

function RecordEditor({ params }) {
  const form = useRecordForm(params);
  const EditorPreview = COMPONENTS_BY_ENTITY_TYPE[params.entityType]?.EditorPreview;

  return (
    <RecordEditorScaffold form={form}>
      <RecordFields form={form} />
      {EditorPreview && <EditorPreview form={form} />}
    </RecordEditorScaffold>
  );
}
