import { router } from 'expo-router';

import { COUNTERS, formatResetDate, TIER_NAMES } from '@/components/billing/labels';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import { useUsage } from '@/queries/usage';
import type { Session } from '@/stores/session';
import { capitalizeFirstLetter } from '@/utils/format';

function UsageMeter({ noun, usedCount, limit }: { noun: string; usedCount: number; limit: number | null }) {
  const label = capitalizeFirstLetter(`${noun}s`);
  if (limit === null)
    return <Meter label={label} valueText={`${usedCount} used · unlimited`} fraction={1} tone="green" />;
  const tone = usedCount >= limit ? 'gold' : 'accent';
  return (
    <Meter label={label} valueText={`${usedCount} of ${limit}`} fraction={usedCount / limit} tone={tone} />
  );
}

export function UsageCard({ user }: { user: Session['user'] }) {
  const usageQuery = useUsage();
  return (
    <Card>
      <Row isWrapping>
        <WrappingColumn gap="none" minWidth={130}>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          <Text variant="small" tone="muted">
            {TIER_NAMES[user.tier]} plan
          </Text>
        </WrappingColumn>
        <Chip
          label={user.tier === 'elite' ? 'Plans' : 'Upgrade'}
          isSelected
          onPress={() => router.navigate('/paywall')}
        />
      </Row>
      <QueryState isSection query={usageQuery} skeleton={<Skeleton shapes={[32, 32, 32, 32]} />}>
        {(usage) => (
          <>
            {COUNTERS.map(({ counter, noun }) => (
              <UsageMeter
                key={counter}
                noun={noun}
                usedCount={usage[counter]}
                limit={usage.limits[counter]}
              />
            ))}
            <Text variant="caption" tone="muted">
              Resets on {formatResetDate(usage)}
            </Text>
          </>
        )}
      </QueryState>
    </Card>
  );
}
