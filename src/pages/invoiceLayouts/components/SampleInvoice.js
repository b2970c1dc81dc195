import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSampleInvoice } from '../hooks/useSampleInvoice';
import { invoicePageStyles as styles } from '../styles/InvoicePageStyles';
import { PageText } from './PageText';

const COLUMN_NAMES = ['description', 'quantity', 'price', 'amount'];

/**
 * The part of an `InvoicePage` between its header and footer. Memoized, because the page renders
 * again on every keystroke.
 * @type {import('react').ComponentType<{ showTaxBreakdown: boolean }>}
 */
export const SampleInvoice = memo(function SampleInvoice({ showTaxBreakdown }) {
  const { t } = useTranslation();
  const { details, lines, subtotals, total } = useSampleInvoice(showTaxBreakdown);

  return (
    <View style={styles.body}>
      <PageText variant="display">{t('invoiceLayouts.sample.title')}</PageText>
      <View style={styles.parties}>
        <View style={styles.fill}>
          <PageText weight="semibold">{t('invoiceLayouts.sample.customerName')}</PageText>
          <PageText color="textSecondary">{t('invoiceLayouts.sample.customerAddress')}</PageText>
        </View>
        <ValueRows rows={details} />
      </View>
      <View>
        <LineRow
          texts={COLUMN_NAMES.map((name) => t(`invoiceLayouts.sample.columns.${name}`))}
          isHeader
        />
        {lines.map((texts) => (
          <LineRow key={texts[0]} texts={texts} />
        ))}
      </View>
      <View style={styles.totals}>
        <ValueRows rows={subtotals} />
        <View style={[styles.values, styles.valueRow, styles.total]}>
          <PageText variant="title">{total.label}</PageText>
          <PageText variant="title">{total.value}</PageText>
        </View>
      </View>
    </View>
  );
});

function ValueRows({ rows }) {
  return (
    <View style={styles.values}>
      {rows.map(({ label, value }) => (
        <View key={label} style={styles.valueRow}>
          <PageText color="textSecondary" style={styles.fill}>
            {label}
          </PageText>
          <PageText>{value}</PageText>
        </View>
      ))}
    </View>
  );
}

function LineRow({ texts, isHeader }) {
  return (
    <View style={[styles.lineRow, isHeader && styles.headerRow]}>
      {texts.map((text, index) => (
        <PageText
          key={COLUMN_NAMES[index]}
          weight={isHeader ? 'semibold' : 'regular'}
          align={index === 0 ? 'left' : 'right'}
          style={index === 0 ? styles.descriptionCell : styles.fill}
        >
          {text}
        </PageText>
      ))}
    </View>
  );
}
