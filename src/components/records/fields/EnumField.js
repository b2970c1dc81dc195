import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldLabel, getOptionLabel } from '../../../entities/labels';
import { OptionSheet } from '../../OptionSheet';
import { SelectField } from '../../SelectField';

/** @param {import('./types').FieldComponentProps} props */
export function EnumField({ form, field, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (option) => getOptionLabel(form.entityType, field.name, option, t);

  return (
    <>
      <SelectField
        {...fieldProps}
        value={value && getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={getFieldLabel(form.entityType, field.name, t)}
        helpTopic={fieldProps.helpTopic}
        options={field.options.map((option) => ({ value: option, label: getLabel(option) }))}
        value={value}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
