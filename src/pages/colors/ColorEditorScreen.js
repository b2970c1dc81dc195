import { useNavigation } from '@react-navigation/native';

import { RecordEditorGate } from '../../components/records/RecordEditorGate';
import { RecordEditorScaffold } from '../../components/records/RecordEditorScaffold';
import { ColorFields } from './components/ColorFields';
import { ColorMixer } from './components/ColorMixer';
import { ColorPreview } from './components/ColorPreview';
import { DefaultForSection } from './components/DefaultForSection';
import { HexNotice } from './components/HexNotice';
import { ReplaceColorSheet } from './components/ReplaceColorSheet';
import { UsageSection } from './components/UsageSection';
import { useColorForm } from './hooks/useColorForm';
import { useColorInput } from './hooks/useColorInput';
import { useColorReplacement } from './hooks/useColorReplacement';
import { useUsageCounts } from './hooks/useUsageCounts';

export function ColorEditorScreen({ route: { params = {} } }) {
  return (
    <RecordEditorGate entityType="color" id={params.id}>
      <ColorEditor params={params} />
    </RecordEditorGate>
  );
}

function ColorEditor({ params }) {
  const navigation = useNavigation();
  const form = useColorForm(params);
  const input = useColorInput(form);
  const usageCounts = useUsageCounts();
  const replacement = useColorReplacement();

  const closeEditor = () => {
    form.disableGuard();
    navigation.goBack();
  };

  return (
    <RecordEditorScaffold form={form} getInUseAction={replacement.getAction}>
      <ColorPreview control={form.control} hex={input.hex} />
      <ColorFields form={form} input={input} />
      <HexNotice colorId={form.recordId} input={input} usageCounts={usageCounts} />
      <ColorMixer input={input} />
      <DefaultForSection form={form} />
      {usageCounts.has(params.id) && (
        <UsageSection
          color={form.record}
          usageCount={usageCounts.get(params.id)}
          replaceAction={replacement.getAction(form.record)}
        />
      )}
      <ReplaceColorSheet replacement={replacement} onDeleted={closeEditor} />
    </RecordEditorScaffold>
  );
}
