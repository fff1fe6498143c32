import type { Plan, PlanTask } from '@/api/plan';

import { USER_ID } from './accountFixtures';

export function buildTask(overrides: Partial<PlanTask> = {}): PlanTask {
  return {
    id: 'task-1',
    planId: 'plan-1',
    kind: 'cv_fix',
    refId: null,
    title: 'Upload your CV',
    detail: 'CV',
    minutes: 5,
    done: false,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    userId: USER_ID,
    date: '2027-01-14',
    dailyMinutes: 20,
    tasks: [buildTask()],
    streak: 4,
    tasksDoneThisWeek: 9,
    week: [11, 12, 13, 14, 15, 16, 17].map((day) => ({ date: `2027-01-${day}`, doneCount: 0 })),
    cvScore: null,
    cvScoreChange: null,
    ...overrides,
  };
}
