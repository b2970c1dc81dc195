import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessage';
import { useAdapters } from './useAdapters';

/**
 * Manages a short form outside the record editors. A refusal is shown on the field that it
 * concerns, and any other failure becomes `requestError`.
 * @param {object} options
 * @param {Record<string, unknown>} options.defaultValues
 * @param {(values: object) => Promise<unknown>} options.onSubmit
 * @param {Record<string, string>} [options.fieldsByErrorCode] for errors that name no field
 * @param {Record<string, string>} [options.messagesByErrorCode] replaces a code's general text
 * @param {unknown} [options.resetKey] A new value resets the form to the current `defaultValues`.
 */
export function useRequestForm({
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
  messagesByErrorCode = {},
  resetKey,
}) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const form = useForm({ defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const isSendingRef = useRef(false);

  const resetForm = useEffectEvent(() => form.reset(defaultValues));
  useEffect(() => {
    if (resetKey !== undefined) resetForm();
  }, [resetKey]);

  /** @param {import('../api/ApiError').ApiError} error */
  function showError(error) {
    const fieldName = fieldsByErrorCode[error.code] ?? error.field;
    const errorPath = fieldName in defaultValues ? fieldName : 'root.request';
    const message = messagesByErrorCode[error.code] ?? getErrorMessage(error, t);
    haptics.notifyError();
    form.setError(errorPath, { message }, { shouldFocus: true });
  }

  async function submit() {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    await form.handleSubmit((values) => onSubmit(values).catch(showError))();
    isSendingRef.current = false;
  }

  return {
    ...form,
    submit,
    showError,
    isSubmitting,
    hasUnsentChanges: isDirty && !isSubmitting,
    requestError: errors.root?.request?.message,
  };
}
