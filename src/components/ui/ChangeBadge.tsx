import { formatChange } from '@/utils/format';

import { Badge } from './Badge';

/** A rise or fall since the previous result, such as "+8" or "−20% on last time". */
export function ChangeBadge({ change, suffix = '' }: { change: number; suffix?: string }) {
  if (change === 0) return <Badge label="No change" tone="muted" />;
  return (
    <Badge
      label={`${formatChange(change)}${suffix}`}
      tone={change > 0 ? 'green' : 'red'}
      icon={change > 0 ? 'arrow-up' : 'arrow-down'}
    />
  );
}
