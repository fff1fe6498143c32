import { format, parseISO } from 'date-fns';

import type { Tone } from '@/constants/theme';
import type { ApplicationStatus, Round } from '@/utils/tracker/application';
import { capitalizeFirstLetter, formatRelativeDay } from '@/utils/format';
import type { UpcomingEvent } from '@/utils/tracker/selectors';

export const STATUS_STYLES: Record<ApplicationStatus, { label: string; tone: Tone }> = {
  saved: { label: 'Saved', tone: 'primary' },
  applied: { label: 'Applied', tone: 'blue' },
  interviewing: { label: 'Interviewing', tone: 'accent' },
  offer: { label: 'Offer', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  withdrawn: { label: 'Withdrawn', tone: 'muted' },
};

export const OUTCOME_STYLES: Record<Round['outcome'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'gold' },
  passed: { label: 'Passed', tone: 'green' },
  failed: { label: 'Not passed', tone: 'red' },
};

/** "Tomorrow, 10:00" for a round, and "In 5 days" for a closing date. */
export function formatEventTime({ kind, isoDate }: UpcomingEvent): string {
  const day = capitalizeFirstLetter(formatRelativeDay(isoDate));
  return kind === 'round' ? `${day}, ${format(parseISO(isoDate), 'HH:mm')}` : day;
}
