import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { toCalendarDate } from '../../../utils/dates';

/**
 * @param {import('../../../utils/formatters').InstantStyle} [earlierStyle] For an instant before today.
 * @returns {(instant: string) => string} Formats an instant of today as a time of day.
 */
export function useFormatRecentTime(earlierStyle = 'medium') {
  const { formatInstant } = useFormatters();
  const today = useToday();
  return (instant) =>
    formatInstant(instant, toCalendarDate(Date.parse(instant)) === today ? 'time' : earlierStyle);
}
