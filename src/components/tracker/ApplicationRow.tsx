import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { TrackedApplication } from '@/utils/tracker/application';
import { listUpcomingEvents } from '@/utils/tracker/selectors';
import { capitalizeFirstLetter, formatRelativeDay } from '@/utils/format';

import { formatEventTime } from './labels';

export function ApplicationRow({ application }: { application: TrackedApplication }) {
  const { id, title, company, updatedAt, isPending } = application;
  const [nextEvent] = listUpcomingEvents([application], new Date());
  const subtitle = nextEvent ? company : `${company} · ${formatRelativeDay(updatedAt)}`;
  const labelParts = [
    title,
    subtitle,
    nextEvent && `${nextEvent.title}: ${formatEventTime(nextEvent)}`,
    isPending && 'waiting to sync',
  ];

  return (
    <ListRow
      leading={<CompanyAvatar name={company} />}
      title={title}
      subtitle={subtitle}
      isTruncated
      label={labelParts.filter(Boolean).join(', ')}
      trailing={
        nextEvent || isPending ? (
          <Row gap="xs" style={{ maxWidth: '100%' }}>
            {nextEvent && (
              <Badge
                icon={nextEvent.kind === 'round' ? 'calendar' : 'hourglass'}
                tone={nextEvent.kind === 'round' ? 'gold' : 'pink'}
                label={capitalizeFirstLetter(formatRelativeDay(nextEvent.isoDate))}
              />
            )}
            {isPending && <Icon name="cloud-upload-outline" tone="gold" size={22} />}
          </Row>
        ) : undefined
      }
      onPress={() => router.navigate(`/applications/${id}`)}
    />
  );
}
