import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tag } from '../Tag';
import { AuditValue } from './AuditValue';
import { ChangeArrow } from './ChangeArrow';

/** The space between the two value columns, which holds the arrow. */
export const ARROW_COLUMN_WIDTH = 44;

function ValueCell({ value, emphasized, struck, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.cell, style]}>
      <AuditValue
        value={value}
        emphasized={emphasized}
        struck={struck}
        variant="rowTitle"
        selectable
      />
      {Boolean(value.hex) && value.hex !== value.text && (
        <AppText variant="caption" color="textSecondary" tabular>
          {value.hex}
        </AppText>
      )}
      {struck && <Tag label={t('audit.notApplied')} tone="warning" />}
    </View>
  );
}

/**
 * One field of an entry: its old and new value, side by side where they fit, and any conflict in words.
 * @param {{ field: import('../../services/audit/describeEntry').DescribedField }} props
 */
export function FieldChangeRow({ field: { label, oldValue, newValue, isApplied, conflictText } }) {
  const styles = useStyles();
  const isStacked = useWindowLayout().columnCount === 1;

  return (
    <View accessible role="listitem" style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.values}>
        {oldValue && (
          <ValueCell
            value={oldValue}
            emphasized={!newValue || !isApplied}
            style={isStacked && styles.fullWidthCell}
          />
        )}
        {oldValue && newValue && (
          <ChangeArrow
            size={18}
            style={[
              styles.arrow,
              newValue.hex && styles.chipArrow,
              isStacked && styles.stackedArrow,
            ]}
          />
        )}
        {newValue && <ValueCell value={newValue} emphasized={isApplied} struck={!isApplied} />}
      </View>
      {conflictText !== null && (
        <View style={styles.conflict}>
          <Icon name="call-merge" size={18} color="warning" />
          <AppText variant="bodySmall" style={styles.conflictText}>
            {conflictText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', rowGap: spacing.xs },
  cell: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  fullWidthCell: { minWidth: '100%' },
  arrow: { width: ARROW_COLUMN_WIDTH, paddingTop: 1, paddingLeft: spacing.xs },
  chipArrow: { paddingTop: 3 },
  stackedArrow: { alignSelf: 'center' },
  conflict: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: 10,
    borderRadius: radii.field,
    backgroundColor: colors.warningContainer,
  },
  conflictText: { flex: 1 },
}));
