import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getEntityDefinition } from '../../entities';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SectionHeader } from '../SectionHeader';
import { RecordField } from './RecordField';

/** On a narrow phone or with large text, two half-width fields no longer fit and wrap. */
const MIN_HALF_FIELD_WIDTH = 160;
/** About one screenful. The other sections render after these. */
const INITIAL_SECTION_COUNT = 2;

function groupIntoSections(fields) {
  const sections = [];
  for (const field of fields) {
    if (field.section || sections.length === 0) sections.push({ name: field.section, fields: [] });
    sections.at(-1).fields.push(field);
  }
  return sections;
}

/**
 * Every field of the form's entity type, in the definition's sections.
 * @param {{ form: import('../../hooks/useRecordForm').RecordForm }} props
 */
export function RecordFields({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const halfWidthStyle = [
    styles.halfWidth,
    { minWidth: MIN_HALF_FIELD_WIDTH * Math.min(fontScale, 1.5) },
  ];
  const sections = groupIntoSections(getEntityDefinition(form.entityType).fields);
  const sectionCount = useDeferredValue(sections.length, INITIAL_SECTION_COUNT);

  return sections.slice(0, sectionCount).map((section, index) => (
    <View key={section.fields[0].name}>
      {section.name && (
        <SectionHeader
          title={t(`entities.sections.${section.name}`)}
          style={index === 0 && styles.firstHeader}
        />
      )}
      <View style={styles.fields}>
        {section.fields.map(({ name, isHalfWidth }) => (
          <RecordField
            key={name}
            form={form}
            name={name}
            style={isHalfWidth ? halfWidthStyle : styles.fullWidth}
          />
        ))}
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles(({ spacing }) => ({
  firstHeader: { marginTop: -spacing.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
}));
