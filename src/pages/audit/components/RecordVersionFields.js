import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AuditValue } from '../../../components/audit/AuditValue';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { describeRecordVersion } from '../../../services/audit/recordVersions';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * Every field of a record's version. The ones that its entry changed are highlighted.
 * @param {{ version: import('../../../services/audit/recordVersions').RecordVersion }} props
 */
export function RecordVersionFields({ version }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fields = describeRecordVersion(version, useFormatContext());

  return (
    <Card role="list" outlined dividerInset={0}>
      {fields.map(({ name, label, value, isChanged }) => (
        <View
          key={name}
          accessible
          role="listitem"
          style={[styles.row, isChanged && styles.changedRow]}
        >
          <AppText variant="bodySmall" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.value}>
            <AuditValue value={value} emphasized />
          </View>
          {isChanged && (
            <View role="img" aria-label={t('audit.events.updated')}>
              <Icon name="pencil-outline" size={16} color="primary" />
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  changedRow: { backgroundColor: colors.primaryContainer },
  label: { width: '34%' },
  value: { flex: 1, alignItems: 'flex-start' },
}));
