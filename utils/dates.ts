import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';

/** A day as `YYYY-MM-DD`. It is not an instant, so no clock change moves it. */
export type CalendarDate = string;

/** In local time. No clock change skips or repeats noon. */
function noonOn(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(noonOn(date), days));
}

export function dateRun(first: CalendarDate, length: number): CalendarDate[] {
  return Array.from({ length }, (_, offset) => shiftDate(first, offset));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(noonOn(to), noonOn(from));
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(date: CalendarDate): number {
  return noonOn(date).getDay();
}

const PATTERNS = {
  weekday: 'EEE',
  day: 'd',
  weekdayDay: 'EEE d',
  dayMonth: 'd MMM',
  short: 'EEE d MMM',
  spoken: 'EEEE d MMMM',
  year: 'yyyy',
};

export function formatDate(
  date: CalendarDate,
  pattern: keyof typeof PATTERNS,
): string {
  return format(noonOn(date), PATTERNS[pattern]);
}
