import { Fragment } from 'react';

import { DateBadge } from '../../../components/DateBadge';
import { Divider } from '../../../components/Divider';
import { RecordRow } from '../../../components/records/RecordRow';
import { getEntityDefinition } from '../../../entities';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes } from '../../../styles/tokens';
import { DashboardCard } from './DashboardCard';
import { EmptyCardContent } from './EmptyCardContent';

/** @param {{ holidays: import('../hooks/useDashboard').Dashboard['holidays'] }} props */
export function UpcomingHolidays({ holidays: { title, emptyText, items } }) {
  const styles = useStyles();
  const { openList } = useRecordNavigation();
  const { tint } = getEntityDefinition('holiday');

  return (
    <DashboardCard title={title} helpTopic="dashboard.holidays">
      {items.map(({ record, date }, index) => (
        <Fragment key={record.id}>
          {index > 0 && <Divider inset={sizes.rowDividerInset} />}
          <RecordRow
            record={record}
            leading={<DateBadge date={date} tint={tint} />}
            trailing={null}
            onPress={() => openList('holiday')}
            style={styles.row}
          />
        </Fragment>
      ))}
      {items.length === 0 && <EmptyCardContent entityType="holiday" message={emptyText} />}
    </DashboardCard>
  );
}

const useStyles = createThemedStyles(() => ({
  row: { minHeight: 56, paddingVertical: 7 },
}));
