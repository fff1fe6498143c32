import type { Plan, PlanTask } from '@/api/plan';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import { formatCount } from '@/utils/format';

import { WeekStrip } from './WeekStrip';

function sumMinutes(tasks: PlanTask[]): number {
  return tasks.reduce((total, task) => total + task.minutes, 0);
}

export function DaySummaryCard({ plan }: { plan: Plan }) {
  const doneTasks = plan.tasks.filter((task) => task.done);
  const doneMinutes = sumMinutes(doneTasks);
  const plannedMinutes = sumMinutes(plan.tasks);
  const remainingCount = plan.tasks.length - doneTasks.length;
  return (
    <Card variant="highlight">
      <Row isWrapping>
        <ScoreRing
          label={`${doneTasks.length} of ${formatCount(plan.tasks.length, 'task')} done`}
          fraction={doneMinutes / plannedMinutes}
          valueText={String(doneMinutes)}
          size={64}
        />
        <WrappingColumn gap="none" minWidth={140}>
          <Text variant="subheading">
            {doneMinutes} of {plannedMinutes} minutes done
          </Text>
          <Text variant="small" tone="muted">
            {remainingCount > 0
              ? `${formatCount(remainingCount, 'task')} left today`
              : "That's today done. See you tomorrow."}
          </Text>
        </WrappingColumn>
      </Row>
      <WeekStrip plan={plan} />
    </Card>
  );
}
