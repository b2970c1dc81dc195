import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { RecordRow } from '../../../components/records/RecordRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { PagedRows } from './PagedRows';

/**
 * The approved quotes or the sent invoices, with their totals.
 * @param {{ group: import('../../../services/relatedRecords').RelatedGroup }} props
 */
export function RelatedGroup({ group: { entityType, records, totals } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMoney } = useFormatters();
  const totalKey = totals.length > 1 ? 'totalInCurrency' : 'total';

  const renderRow = (record) => {
    const isCreditNote = entityType === 'relatedInvoice' && record.totalMinor < 0;
    const parts = [formatDate(record.date), isCreditNote && t('customers.related.creditNote')];
    return <RecordRow accessible record={record} subtitle={parts.filter(Boolean).join(' · ')} />;
  };

  return (
    <View>
      <SectionHeader title={t(`customers.related.${entityType}`)} style={styles.header} />
      <PagedRows records={records} renderRow={renderRow} />
      <View style={styles.totals}>
        {totals.map(({ currencyCode, totalMinor }) => (
          <View key={currencyCode} accessible style={styles.total}>
            <AppText variant="label" color="textSecondary" style={styles.totalLabel}>
              {t(`customers.related.${totalKey}`, { currencyCode })}
            </AppText>
            <AppText variant="rowTitle" weight="bold" tabular>
              {formatMoney(totalMinor, currencyCode)}
            </AppText>
          </View>
        ))}
      </View>
      <Divider />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, spacing }) => ({
  header: { paddingLeft: spacing.lg, paddingBottom: 0 },
  totals: {
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: isDark ? colors.surfaceVariant : colors.background,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  totalLabel: { flex: 1 },
}));
