import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord } from '../../hooks/useRecords';
import { RecordPickerSheet } from './RecordPickerSheet';
import { PICKER_SHEETS_BY_ENTITY_TYPE } from './referencePickers';

/**
 * The picker sheet of `entityType`, which can also create the missing record. Keep it mounted while
 * it is closed: it selects the new record once its editor has saved it.
 * @param {Omit<import('./referencePickers').PickerProps, 'onCreate'>} props
 */
export function ReferencePicker(props) {
  const { entityType, onSelect, onDismiss } = props;
  const { createUuid } = useAdapters();
  const { openNewRecord } = useRecordNavigation();
  const [newId, setNewId] = useState(null);
  const createdId = useRecord(entityType, newId)?.id;
  const selectCreatedRecord = useEffectEvent(onSelect);

  useEffect(() => {
    if (createdId) selectCreatedRecord(createdId);
  }, [createdId]);

  const createRecord = (initialValues) => {
    const id = createUuid();
    setNewId(id);
    onDismiss();
    openNewRecord(entityType, { newId: id, initialValues });
  };

  const PickerSheet = PICKER_SHEETS_BY_ENTITY_TYPE[entityType] ?? RecordPickerSheet;
  return <PickerSheet {...props} onCreate={createRecord} />;
}
