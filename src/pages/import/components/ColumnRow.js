import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getFieldLabel } from '../../../entities/labels';
import { getColumnTitle, summarizeCells } from '../../../services/import/describePlan';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * A column of the file, its first values, and the field that it fills.
 * @param {{ entityType: string, column: import('../../../services/import/types').Column, onPress: () => void }} props
 */
export function ColumnRow({ entityType, column, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fieldName, samples } = column;
  const title = getColumnTitle(column, t);
  const sampleText = summarizeCells(samples) || t('import.columns.noValues');
  const fieldLabel = fieldName
    ? getFieldLabel(entityType, fieldName, t)
    : t('import.columns.unused');
  const color = fieldName ? 'primary' : 'textSecondary';

  return (
    <ListRow
      aria-label={t('common.labelWithValue', { label: title, value: fieldLabel })}
      accessibilityHint={sampleText}
      title={title}
      subtitle={sampleText}
      muted={!fieldName}
      onPress={onPress}
      trailing={
        <View style={[styles.chip, fieldName && styles.mappedChip]}>
          <AppText
            variant="bodySmall"
            weight="semibold"
            color={color}
            numberOfLines={2}
            style={styles.label}
          >
            {fieldLabel}
          </AppText>
          <Icon name="chevron-down" size={16} color={color} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  chip: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  mappedChip: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
