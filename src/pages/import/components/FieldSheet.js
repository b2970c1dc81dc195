import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { OptionSheet } from '../../../components/OptionSheet';
import { Tag } from '../../../components/Tag';
import { getFieldLabel } from '../../../entities/labels';
import { getColumnTitle, summarizeCells } from '../../../services/import/describePlan';
import { listCsvFields, listMissingFieldNames } from '../../../services/import/importFields';
import { createThemedStyles } from '../../../styles/createThemedStyles';

function listFieldOptions(table, column, t) {
  const missingNames = listMissingFieldNames(table);
  const renderTag = (name) => {
    if (missingNames.includes(name)) return <Tag tone="warning" label={t('errors.required')} />;
    const owner = table.columns.find((other) => other !== column && other.fieldName === name);
    return owner && <Tag icon="table-column" label={getColumnTitle(owner, t)} />;
  };
  return [
    { value: null, label: t('import.columns.skip') },
    ...listCsvFields(table.entityType).map(({ name }) => ({
      value: name,
      label: getFieldLabel(table.entityType, name, t),
      description: name === 'deleted' ? t('import.columns.deletedDescription') : undefined,
      trailing: renderTag(name),
    })),
  ];
}

/**
 * Chooses the field that `column` fills, beside its first values. Other props go to `OptionSheet`.
 * @param {object} props
 * @param {import('../../../services/import/types').Table} props.table
 * @param {import('../../../services/import/types').Column} props.column
 */
export function FieldSheet({ table, column, ...sheetProps }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <OptionSheet
      title={getColumnTitle(column, t)}
      subtitle={t('import.columns.question')}
      helpTopic="import.fields"
      options={listFieldOptions(table, column, t)}
      value={column.fieldName}
      {...sheetProps}
    >
      <View style={styles.samples}>
        <AppText variant="caption" color="textSecondary">
          {t(column.samples.length > 0 ? 'import.columns.samples' : 'import.columns.noValues')}
        </AppText>
        {column.samples.map((sample) => (
          <AppText key={sample} weight="medium" numberOfLines={1}>
            {summarizeCells([sample])}
          </AppText>
        ))}
      </View>
    </OptionSheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  samples: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
