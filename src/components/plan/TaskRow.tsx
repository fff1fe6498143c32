import { router } from 'expo-router';

import type { PlanTask } from '@/api/plan';
import { Checkbox } from '@/components/ui/Checkbox';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { APTITUDE_TYPES, isAptitudeType } from '@/constants/aptitude';
import type { Tone } from '@/constants/theme';
import { useSetTaskDone } from '@/queries/plan';

type TaskStyle = { icon: IconName; tone: Tone; buildPath: (refId: string | null) => string };

const TASK_STYLES: Record<PlanTask['kind'], TaskStyle> = {
  cv_fix: {
    icon: 'document-text',
    tone: 'accent',
    buildPath: (fixId) => (fixId ? `/fixes/${fixId}` : '/cv'),
  },
  drill: { icon: 'mic', tone: 'pink', buildPath: () => '/interviews/drill' },
  test: { icon: 'calculator', tone: 'blue', buildPath: (testType) => `/practice/${testType}` },
  apply: {
    icon: 'briefcase',
    tone: 'green',
    buildPath: (roleId) => (roleId ? `/roles/${roleId}` : '/matches'),
  },
  profile: { icon: 'person', tone: 'gold', buildPath: () => '/profile-review' },
};

export function TaskRow({ task }: { task: PlanTask }) {
  const setTaskDone = useSetTaskDone();
  const style = TASK_STYLES[task.kind];
  const { icon, tone } = task.refId && isAptitudeType(task.refId) ? APTITUDE_TYPES[task.refId] : style;
  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} />}
      title={task.title}
      subtitle={`${task.detail} · ${task.minutes} min`}
      isStruckThrough={task.done}
      onPress={() => router.navigate(style.buildPath(task.refId))}
      control={
        <Checkbox
          label={`Done: ${task.title}`}
          isChecked={task.done}
          onChange={(done) => setTaskDone.mutate({ taskId: task.id, done })}
        />
      }
    />
  );
}
