import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateBadge } from '../../../components/DateBadge';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TINTS } from '../../../entities/tints';
import { validateFields } from '../../../entities/validateFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDraftRecord } from '../../../hooks/useRecordForm';
import { useToday } from '../../../hooks/useToday';
import { sizes } from '../../../styles/tokens';
import { addCalendarDays } from '../../../utils/dates';

/**
 * The dates that the term in `form` gives an invoice sent today, once its days are valid.
 * @param {{ form: import('../../../hooks/useRecordForm').RecordForm }} props
 */
export function PaymentTermDates({ form }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const today = useToday();
  const term = useDraftRecord(form);
  const errors = validateFields(term.entityType, term);
  if (errors.daysDue) return null;

  const hasDiscount =
    term.discountPercent > 0 &&
    term.discountDays !== null &&
    !errors.discountPercent &&
    !errors.discountDays;
  const rows = [
    { title: t('records.paymentTermDates.sent'), date: today },
    hasDiscount && {
      title: t('records.paymentTermDates.discount', {
        percent: formatPercent(term.discountPercent),
      }),
      date: addCalendarDays(today, term.discountDays),
      tint: TINTS.work,
    },
    {
      title: t('records.paymentTermDates.due'),
      date: addCalendarDays(today, term.daysDue),
      tint: TINTS.billing,
    },
  ];

  return (
    <>
      <SectionHeader title={t('records.paymentTermDates.title')} />
      <Card dividerInset={sizes.rowDividerInset}>
        {rows.filter(Boolean).map(({ title, date, tint }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={formatDate(date, 'long')}
            leading={<DateBadge date={date} tint={tint} />}
          />
        ))}
      </Card>
    </>
  );
}
