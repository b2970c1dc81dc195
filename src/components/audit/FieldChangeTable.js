import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ARROW_COLUMN_WIDTH, FieldChangeRow } from './FieldChangeRow';

/**
 * The fields of an entry. It has two titled columns when they have both an old and a new value.
 * @param {object} props
 * @param {import('../../services/audit/describeEntry').DescribedField[]} props.fields
 * @param {[string, string]} [props.columnTitles] Replaces "Old value" and "New value".
 * @param {boolean} [props.outlined] For use in a sheet.
 */
export function FieldChangeTable({ fields, columnTitles, outlined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { columnCount } = useWindowLayout();
  const titles = columnTitles ?? [t('audit.entry.oldValue'), t('audit.entry.newValue')];

  return (
    <Card role="list" outlined={outlined} dividerInset={0}>
      {columnCount > 1 && fields.every((field) => field.oldValue && field.newValue) && (
        <View style={styles.header}>
          {titles.map((title) => (
            <AppText key={title} variant="label" style={styles.title}>
              {title}
            </AppText>
          ))}
        </View>
      )}
      {fields.map((field) => (
        <FieldChangeRow key={field.name} field={field} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    gap: ARROW_COLUMN_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  title: { flex: 1 },
}));
