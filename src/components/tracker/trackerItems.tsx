import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { ApplicationStatus, TrackedApplication } from '@/utils/tracker/application';

import { ApplicationRow } from './ApplicationRow';
import { STATUS_STYLES } from './labels';

type TrackerItem =
  | { type: 'heading'; key: string; status: ApplicationStatus; count: number }
  | { type: 'application'; key: string; application: TrackedApplication };

// The furthest stage comes first, and closed applications last.
const GROUP_ORDER: ApplicationStatus[] = [
  'offer',
  'interviewing',
  'applied',
  'saved',
  'rejected',
  'withdrawn',
];

/** Flattens the applications into the headings and rows of one virtualised list. */
export function buildTrackerItems(applications: TrackedApplication[]): TrackerItem[] {
  return GROUP_ORDER.flatMap((status): TrackerItem[] => {
    const group = applications.filter((application) => application.status === status);
    if (group.length === 0) return [];
    return [
      { type: 'heading', key: status, status, count: group.length },
      ...group.map((application): TrackerItem => ({ type: 'application', key: application.id, application })),
    ];
  });
}

export function renderTrackerItem({ item }: { item: TrackerItem }) {
  if (item.type === 'application') return <ApplicationRow application={item.application} />;
  return (
    <SectionHeading
      title={STATUS_STYLES[item.status].label}
      trailing={
        <Text variant="small" tone="accent">
          {item.count}
        </Text>
      }
    />
  );
}
