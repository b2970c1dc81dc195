import { toCalendarDate } from '../utils/dates';
import { useAdapters } from './useAdapters';

/** @returns {string} The device's calendar date at the time of rendering. */
export function useToday() {
  return toCalendarDate(useAdapters().clock.now());
}
