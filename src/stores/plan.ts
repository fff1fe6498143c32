import { create } from 'zustand';

import type { Plan } from '@/api/plan';

export type PendingTaskUpdate = { taskId: string; done: boolean };

/** Task updates that the server has not answered yet, oldest first. Screens show them over the fetched plan. */
export const usePlanStore = create<{ pendingTaskUpdates: PendingTaskUpdate[] }>(() => ({
  pendingTaskUpdates: [],
}));

export function addPendingTaskUpdate(update: PendingTaskUpdate): void {
  usePlanStore.setState(({ pendingTaskUpdates }) => ({
    pendingTaskUpdates: [...pendingTaskUpdates, update],
  }));
}

export function removePendingTaskUpdate(update: PendingTaskUpdate): void {
  usePlanStore.setState(({ pendingTaskUpdates }) => ({
    pendingTaskUpdates: pendingTaskUpdates.filter((other) => other !== update),
  }));
}

export function applyPendingTaskUpdates(plan: Plan, pendingTaskUpdates: PendingTaskUpdate[]): Plan {
  const doneByTaskId = new Map(pendingTaskUpdates.map(({ taskId, done }) => [taskId, done]));
  return {
    ...plan,
    tasks: plan.tasks.map((task) => ({ ...task, done: doneByTaskId.get(task.id) ?? task.done })),
  };
}
