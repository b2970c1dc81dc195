import { useCallback } from 'react';
import { ScrollView } from 'react-native';

import { useRecordsQuery } from '../../../hooks/useRecords';
import { listValuesInUse } from '../../../services/suggestValues';
import { createSearchMatcher, createSearchText } from '../../../utils/text';
import { FilterChip } from '../../FilterChip';
import { TypedField } from './TypedField';

const MAX_SUGGESTION_COUNT = 8;

/**
 * A text field that offers the values which other records have.
 * @param {import('./types').FieldComponentProps} props
 */
export function SuggestedTextField(props) {
  const { form, field, value, onChange } = props;
  const valuesInUse = useRecordsQuery(
    useCallback(
      (client) => listValuesInUse(client, form.entityType, field.name),
      [field.name, form.entityType],
    ),
  );
  // A complete value keeps the alternatives in view; a partial one narrows them.
  const matchesInput = createSearchMatcher(valuesInUse.includes(value) ? '' : value);
  const suggestions = valuesInUse
    .filter((candidate) => matchesInput(createSearchText([candidate])))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <TypedField {...props} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {suggestions.map((suggestion) => (
          <FilterChip
            key={suggestion}
            label={suggestion}
            selected={suggestion === value}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ScrollView>
    </>
  );
}
