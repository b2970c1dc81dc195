import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordLabel } from '../../../entities';
import { useDraftRecord } from '../../../hooks/useRecordForm';
import { useRecord, useSettings } from '../../../hooks/useRecords';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { getRecordColor } from '../../../services/recordColor';
import { ColorDot } from '../../ColorDot';
import { SelectField } from '../../SelectField';
import { ReferencePicker } from '../ReferencePicker';

function getNote(record, isAppliedDefault, t) {
  if (record.deleted) return t('records.editor.deletedNote');
  if (!record.active) return t('records.editor.inactiveNote');
  return isAppliedDefault ? t('records.editor.defaultNote') : undefined;
}

/** @param {import('./types').FieldComponentProps} props */
export function ReferenceField({ form, field, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const record = useRecord(field.target, value);
  const defaultId = useSettings()?.[field.defaultSetting];
  const draftRecord = useDraftRecord(form);
  const client = useWorkspaceClient();
  const categoryColor =
    field.target === 'color' && !value ? getRecordColor(client, draftRecord) : undefined;

  return (
    <>
      <SelectField
        {...fieldProps}
        value={record && getRecordLabel(record)}
        note={record && getNote(record, !form.record && value === defaultId, t)}
        hint={categoryColor && t('records.editor.categoryColor', { name: categoryColor.name })}
        leading={record?.hex && <ColorDot hex={record.hex} />}
        onPress={() => setIsOpen(true)}
      />
      <ReferencePicker
        visible={isOpen}
        entityType={field.target}
        helpTopic={fieldProps.helpTopic}
        value={value}
        defaultId={defaultId}
        draftRecord={draftRecord}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
