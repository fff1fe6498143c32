import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { STATUS_STYLES } from '@/components/tracker/labels';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Meter } from '@/components/ui/Meter';

export function StageBars({ stages }: { stages: Schemas['StageCountResponse'][] }) {
  const highestCount = Math.max(0, ...stages.map(({ count }) => count));
  if (highestCount === 0) {
    return (
      <ListRow
        leading={<IconDisc icon="briefcase" tone="green" />}
        title="No applications yet"
        subtitle="Find a role that fits you"
        onPress={() => router.dismissTo('/matches')}
      />
    );
  }
  return (
    <Card>
      {stages.map(({ status, count }) => (
        <Meter
          key={status}
          {...STATUS_STYLES[status]}
          valueText={String(count)}
          fraction={count / highestCount}
        />
      ))}
    </Card>
  );
}
