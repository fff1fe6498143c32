import { endOfDay, isAfter, parseISO } from 'date-fns';

import { splitCompanyName, splitWords } from '@/utils/sponsors/companyNames';

import {
  isInProgress,
  type ApplicationContent,
  type ApplicationVersion,
  type TrackedApplication,
} from './application';

/** A pending round, or the closing date of an application that has not been sent yet. */
export type UpcomingEvent = {
  application: ApplicationVersion;
  kind: 'round' | 'closing';
  title: string;
  isoDate: string;
};

/** The applications as the user sees them: queued edits over the server's versions, newest first. */
export function listApplications({
  synced,
  pending,
}: Record<'synced' | 'pending', Record<string, ApplicationVersion>>): TrackedApplication[] {
  return Object.values({ ...synced, ...pending })
    .filter((version) => !version.deletedAt)
    .map((version) => ({ ...version, isPending: version.id in pending }))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

function getEventTime({ kind, isoDate }: UpcomingEvent): Date {
  return kind === 'closing' ? endOfDay(parseISO(isoDate)) : parseISO(isoDate);
}

/** Soonest first. */
export function listUpcomingEvents(applications: ApplicationVersion[], now: Date): UpcomingEvent[] {
  const events: UpcomingEvent[] = [];
  for (const application of applications.filter(isInProgress)) {
    for (const round of application.rounds.filter(({ outcome }) => outcome === 'pending')) {
      events.push({ application, kind: 'round', title: round.type, isoDate: round.date });
    }
    if (application.status === 'saved' && application.closingDate) {
      events.push({
        application,
        kind: 'closing',
        title: 'Applications close',
        isoDate: application.closingDate,
      });
    }
  }
  return events
    .filter((event) => isAfter(getEventTime(event), now))
    .sort((first, second) => getEventTime(first).getTime() - getEventTime(second).getTime());
}

export function filterApplications(applications: TrackedApplication[], query: string): TrackedApplication[] {
  const words = query.toLowerCase().split(/\s+/);
  return applications.filter(({ company, title, notes }) => {
    const text = `${company} ${title} ${notes}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

function buildIdentity({ company, title }: ApplicationContent): string {
  return `${splitCompanyName(company).join(' ')}/${splitWords(title).join(' ')}`;
}

/** An application with the same link, or the same company and title apart from case, punctuation and "Ltd". */
export function findDuplicate(
  applications: TrackedApplication[],
  content: ApplicationContent,
): TrackedApplication | undefined {
  const identity = buildIdentity(content);
  return applications.find(
    (application) =>
      (content.url !== null && application.url === content.url) || buildIdentity(application) === identity,
  );
}
