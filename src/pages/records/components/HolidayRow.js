import { DateBadge } from '../../../components/DateBadge';
import { RecordRow } from '../../../components/records/RecordRow';
import { isActiveRecord } from '../../../entities';
import { holiday } from '../../../entities/definitions/holiday';
import { useToday } from '../../../hooks/useToday';
import { getNextOccurrence } from '../../../utils/dates';

/** A `RecordRow` that leads with the holiday's next date, or with its past date in grey. */
export function HolidayRow({ record, ...rowProps }) {
  const nextDate = getNextOccurrence(record, useToday());
  const isUpcoming = nextDate !== null && isActiveRecord(record);

  return (
    <RecordRow
      record={record}
      leading={
        <DateBadge date={nextDate ?? record.date} tint={isUpcoming ? holiday.tint : undefined} />
      }
      {...rowProps}
    />
  );
}
