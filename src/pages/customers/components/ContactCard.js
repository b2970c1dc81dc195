import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { spacing } from '../../../styles/tokens';
import { useDetailRows } from '../hooks/useDetailRows';
import { DetailRow } from './DetailRow';

/**
 * The customer's contact and billing details that have a value.
 * @param {{ customer: import('../../../entities/types').EntityRecord, style?: object }} props
 */
export function ContactCard({ customer, style }) {
  const { t } = useTranslation();
  const { openEditor } = useRecordNavigation();
  const rows = useDetailRows(customer);

  return (
    <Card dividerInset={spacing.lg} style={style}>
      {rows.map((row) => (
        <DetailRow key={row.details[0].label} {...row} />
      ))}
      {rows.length === 0 && (
        <ListRow
          title={t('customers.noDetails')}
          subtitle={t('customers.noDetailsMessage')}
          numberOfLines={4}
          leading={<IconCircle icon="card-account-details-outline" />}
          chevron
          onPress={() => openEditor(customer)}
        />
      )}
    </Card>
  );
}
