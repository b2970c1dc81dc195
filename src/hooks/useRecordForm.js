import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getEntityDefinition, getRecordLabel } from '../entities';
import { parseFormValues, toFormValues } from '../entities/formValues';
import { normalizeValues } from '../entities/normalizeValues';
import { getEditedValues } from '../services/recordValues';
import { saveRecord, validateRecord, ValidationError } from '../services/saveRecord';
import { suggestNewValues } from '../services/suggestValues';
import { useAdapters } from './useAdapters';
import { useDiscardGuard } from './useDiscardGuard';
import { useFieldNavigation } from './useFieldNavigation';
import { useFormatters } from './useFormatters';
import { useFailedItem, useRecord } from './useRecords';
import { useToast } from './useToast';
import { useWorkspaceClient } from './useWorkspaceClient';

/** @typedef {ReturnType<typeof useRecordForm>} RecordForm */

/** Converts field errors to the result of a react-hook-form resolver. */
function toResolverResult(draft, fieldErrors) {
  const entries = Object.entries(fieldErrors).map(([name, { code, params }]) => [
    name,
    { type: code, params },
  ]);
  return { values: entries.length > 0 ? {} : draft, errors: Object.fromEntries(entries) };
}

/**
 * The state of one record's editor. Call it below `RecordEditorGate`, and pass the result to
 * `RecordEditorScaffold` and to each `RecordField`.
 * @param {object} options The editor's route params, and:
 * @param {string} options.entityType
 * @param {string} [options.id] Omitted for a new record.
 * @param {string} [options.newId] The id that a new record gets.
 * @param {import('../entities/types').RecordValues} [options.initialValues] For a new record.
 * @param {typeof saveRecord} [options.saveDraft] For an editor that saves more than the record.
 * @param {boolean} [options.hasOtherChanges] Whether state outside the fields is unsaved.
 */
export function useRecordForm({
  entityType,
  id,
  newId,
  initialValues,
  saveDraft = saveRecord,
  hasOtherChanges = false,
}) {
  const { t } = useTranslation();
  const { createUuid, haptics } = useAdapters();
  const client = useWorkspaceClient();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();
  const record = useRecord(entityType, id);
  const failedItem = useFailedItem(entityType, id);
  const fieldNavigation = useFieldNavigation(getEntityDefinition(entityType).fields);
  const [recordId] = useState(() => id ?? newId ?? createUuid());
  const [openedValues] = useState(() =>
    normalizeValues(
      entityType,
      record ?? { ...suggestNewValues(client, entityType), ...initialValues },
    ),
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSavingRef = useRef(false);

  const getChangedValues = (values) => ({
    ...getEditedValues(entityType, openedValues, values),
    ...(record.deleted && { deleted: false }),
  });

  const resolveDraft = (formValues) => {
    const { values, fieldErrors } = parseFormValues(entityType, formValues, formatters);
    const draft = { entityType, id: recordId, values: record ? getChangedValues(values) : values };
    return toResolverResult(draft, { ...validateRecord(client, draft), ...fieldErrors });
  };

  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    defaultValues: toFormValues(entityType, openedValues, formatters),
    resolver: resolveDraft,
    shouldFocusError: false,
  });
  const hasErrors = Object.keys(formState.errors).length > 0;
  const { dialogProps, disableGuard } = useDiscardGuard(formState.isDirty || hasOtherChanges);

  const needsCorrection = Boolean(failedItem || record?.deleted);
  useEffect(() => {
    if (needsCorrection) trigger();
  }, [needsCorrection, trigger]);

  const reportErrors = (errors) => {
    haptics.notifyError();
    fieldNavigation.revealFirstError(errors);
  };

  const saveAndClose = async (draft) => {
    // This stays set after a success, since the screen still takes taps while it slides away.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const savedRecord = await saveDraft(client, draft);
      haptics.notifySuccess();
      showToast({ message: t('records.toasts.saved', { name: getRecordLabel(savedRecord) }) });
      disableGuard();
      // After Android back during the save, `goBack` would close the screen below.
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      isSavingRef.current = false;
      setHasSaveFailed(!(error instanceof ValidationError));
      reportErrors(error.fieldErrors ?? {});
      await trigger();
    }
  };

  return {
    entityType,
    recordId,
    /** The stored record, which follows sync. Undefined for a new record. */
    record,
    failedItem,
    hasSaveFailed,
    control,
    fieldNavigation,
    discardDialogProps: dialogProps,
    disableGuard,
    submitForm: () => handleSubmit(saveAndClose, reportErrors)(),
    setFieldValue(fieldName, value) {
      setValue(fieldName, value, { shouldDirty: true });
      // Every field is checked again, because a cross-field error shows on another field.
      if (hasErrors) trigger();
    },
  };
}

/**
 * Returns the record as it is typed, for a live preview. It may be invalid.
 * @param {RecordForm} form
 * @returns {import('../entities/types').EntityRecord}
 */
export function useDraftRecord({ entityType, recordId, control }) {
  const { values } = parseFormValues(entityType, useWatch({ control }), useFormatters());
  return { entityType, id: recordId, active: true, deleted: false, ...values };
}
