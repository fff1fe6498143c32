import { router } from 'expo-router';

import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useApplications } from '@/stores/tracker';
import { listUpcomingEvents } from '@/utils/tracker/selectors';

import { formatEventTime } from './labels';

const MAX_EVENT_COUNT = 3;

/** The next rounds and closing dates, for Today. */
export function UpcomingEvents() {
  const events = listUpcomingEvents(useApplications(), new Date()).slice(0, MAX_EVENT_COUNT);
  if (events.length === 0) return null;
  return (
    <>
      <SectionHeading title="Coming up" />
      {events.map((event, index) => (
        <ListRow
          key={index}
          leading={<CompanyAvatar name={event.application.company} />}
          title={event.title}
          subtitle={`${formatEventTime(event)} · ${event.application.company}`}
          isTruncated
          onPress={() => router.navigate(`/applications/${event.application.id}`)}
        />
      ))}
    </>
  );
}
