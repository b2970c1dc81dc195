import { useCallback } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFieldDefinition } from '../../entities';
import { getFieldLabel } from '../../entities/labels';
import { isFieldRequired } from '../../entities/validateFields';
import { useRecordsQuery } from '../../hooks/useRecords';
import { suggestCode } from '../../services/suggestValues';
import { DateTimeField } from './fields/DateTimeField';
import { EnumField } from './fields/EnumField';
import { ReferenceField } from './fields/ReferenceField';
import { SuggestedTextField } from './fields/SuggestedTextField';
import { SwitchField } from './fields/SwitchField';
import { TypedField } from './fields/TypedField';

const COMPONENTS_BY_KIND = {
  date: DateTimeField,
  enum: EnumField,
  reference: ReferenceField,
  suggestedText: SuggestedTextField,
  switch: SwitchField,
  time: DateTimeField,
};

/**
 * One field of a record's form, with its label, help and error. Other props override the props of
 * the kind's component.
 * @param {{ form: import('../../hooks/useRecordForm').RecordForm, name: string, style?: object }} props
 */
export function RecordField({ form, name, style, ...fieldProps }) {
  const { control, entityType, fieldNavigation } = form;
  const { t } = useTranslation();
  const {
    field: { value },
    fieldState: { error },
  } = useController({ control, name });
  const field = getFieldDefinition(entityType, name);
  const FieldComponent = COMPONENTS_BY_KIND[field.kind] ?? TypedField;
  const label = getFieldLabel(entityType, name, t);
  const changeValue = (newValue) => form.setFieldValue(name, newValue);
  const isCodeInUse = error?.type === 'code_in_use';
  const freeCode = useRecordsQuery(
    useCallback(
      (client) => (isCodeInUse ? suggestCode(client, entityType) : null),
      [entityType, isCodeInUse],
    ),
  );

  return (
    <View
      ref={(view) => fieldNavigation.registerFieldView(name, view)}
      collapsable={false}
      style={style}
    >
      <FieldComponent
        form={form}
        field={field}
        value={value}
        onChange={changeValue}
        label={
          isFieldRequired(entityType, name) ? t('records.editor.requiredLabel', { label }) : label
        }
        helpTopic={`${entityType}.${name}`}
        error={error && t(`errors.${error.type}`, error.params)}
        errorAction={
          freeCode && {
            label: t('records.editor.useCode', { code: freeCode }),
            onPress: () => changeValue(freeCode),
          }
        }
        {...fieldProps}
      />
    </View>
  );
}
