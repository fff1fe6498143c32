import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { useAllowance, useUsage } from '@/queries/usage';

import { formatResetDate } from './labels';

type AllowanceNoteProps = {
  counter: Schemas['UsageCounter'];
  /** Says when a use is counted. */
  detail?: string;
};

/** The caption under a button that uses a monthly allowance. Unlimited tiers have none. */
export function AllowanceNote({ counter, detail = '' }: AllowanceNoteProps) {
  const allowance = useAllowance(counter);
  const { data: usage } = useUsage();
  if (!usage || !allowance) return null;
  const { remainingCount, limit } = allowance;
  return (
    <Text variant="caption" tone={remainingCount > 0 ? 'muted' : 'gold'} isCentered>
      {remainingCount > 0
        ? `${remainingCount} of ${limit} left this month. ${detail}`.trim()
        : `None left until ${formatResetDate(usage)}. Upgrade for more.`}
    </Text>
  );
}
