import { format, isAfter, parseISO, setHours, startOfDay, subDays } from 'date-fns';

import type { Reminder } from '@/utils/reminders';

import type { ApplicationVersion } from './application';
import { listUpcomingEvents, type UpcomingEvent } from './selectors';

const REMINDER_HOUR = 9;
// iOS keeps 64 scheduled notifications. Later ones are scheduled as the earlier ones pass.
const MAX_REMINDER_COUNT = 60;

function buildReminder({ application, kind, title, isoDate }: UpcomingEvent): Reminder & { time: Date } {
  const date = parseISO(isoDate);
  return {
    title: kind === 'round' ? `${title} tomorrow at ${format(date, 'HH:mm')}` : `${title} tomorrow`,
    body: `${application.title} at ${application.company}`,
    path: `/applications/${application.id}`,
    // Calendar arithmetic in local time keeps the hour right across a clock change.
    time: setHours(startOfDay(subDays(date, 1)), REMINDER_HOUR),
  };
}

export function buildReminders(applications: ApplicationVersion[], now: Date): Reminder[] {
  return listUpcomingEvents(applications, now)
    .map(buildReminder)
    .filter(({ time }) => isAfter(time, now))
    .slice(0, MAX_REMINDER_COUNT);
}
