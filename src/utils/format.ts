import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** "1 task", "2 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** "+8", "−3", "0". */
export function formatChange(change: number): string {
  if (change === 0) return '0';
  return change > 0 ? `+${change}` : `−${-change}`;
}

/** "14 January", with the year when it is not the current one. */
export function formatDate(isoDate: string, monthPattern: 'MMMM' | 'MMM' = 'MMMM'): string {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, new Date()) ? `d ${monthPattern}` : `d ${monthPattern} yyyy`);
}

/** "today", "tomorrow", "in 5 days", "2 weeks ago", or a short date when it is over four weeks away. */
export function formatRelativeDay(isoDate: string): string {
  const dayOffset = differenceInCalendarDays(parseISO(isoDate), new Date());
  const dayCount = Math.abs(dayOffset);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return dayOffset > 0 ? 'tomorrow' : 'yesterday';
  if (dayCount > 28) return formatDate(isoDate, 'MMM');
  const distance =
    dayCount < 14 ? formatCount(dayCount, 'day') : formatCount(Math.floor(dayCount / 7), 'week');
  return dayOffset > 0 ? `in ${distance}` : `${distance} ago`;
}

/** "6:48". */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
