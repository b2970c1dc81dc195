import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { usePagedList } from '../../../hooks/usePagedList';
import { sizes } from '../../../styles/tokens';

/**
 * The rows of a tab, a page at a time. A virtualized list cannot nest in the screen's scroll view.
 * @param {{ records: { id: string }[], renderRow: (record: object) => import('react').ReactNode }} props
 */
export function PagedRows({ records, renderRow }) {
  const { t } = useTranslation();
  const { data, onEndReached } = usePagedList(records);
  return (
    <>
      {data.map((record, index) => (
        <Fragment key={record.id}>
          {index > 0 && <Divider inset={sizes.rowDividerInset} />}
          {renderRow(record)}
        </Fragment>
      ))}
      {data.length < records.length && (
        <Button variant="text" label={t('customers.showMore')} onPress={onEndReached} />
      )}
    </>
  );
}
