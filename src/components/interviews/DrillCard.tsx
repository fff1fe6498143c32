import { router } from 'expo-router';

import type { InterviewSummary } from '@/api/interviews';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDrill } from '@/queries/interviews';

import { buildInterviewHref } from './navigation';
import { RatingBadge } from './RatingBadge';

function getButtonLabel(session: InterviewSummary | null): string {
  if (!session) return 'Start drill';
  return session.status === 'completed' ? 'See your feedback' : 'Continue drill';
}

export function DrillCard() {
  const drillQuery = useDrill();
  const isOnline = useIsOnline();
  // The screen's banner already says that it is offline.
  if (!isOnline && !drillQuery.data) return null;

  return (
    <QueryState isSection query={drillQuery} skeleton={<Skeleton shapes={[180]} />}>
      {({ question, session }) => (
        <Card variant="highlight">
          <Row justify="space-between" isWrapping>
            <Badge
              icon={session?.rating ? 'checkmark-circle' : 'flash'}
              label={session?.rating ? 'Daily drill · done' : 'Daily drill · free'}
            />
            {session?.rating ? (
              <RatingBadge rating={session.rating} />
            ) : (
              <Text variant="caption" tone="muted">
                5 min
              </Text>
            )}
          </Row>
          <Text variant="subheading">{question}</Text>
          <Button
            variant="secondary"
            label={getButtonLabel(session)}
            isDisabled={!isOnline}
            onPress={() => router.navigate(session ? buildInterviewHref(session.id) : '/interviews/drill')}
          />
        </Card>
      )}
    </QueryState>
  );
}
