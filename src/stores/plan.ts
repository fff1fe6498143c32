import { create } from 'zustand';

import type { Plan } from '@/api/plan';

export type PendingTick = { taskId: string; done: boolean };

/** Ticks that the server has not answered yet, oldest first. Screens show them over the fetched plan. */
export const usePlanStore = create<{ pendingTicks: PendingTick[] }>(() => ({ pendingTicks: [] }));

export function addPendingTick(tick: PendingTick): void {
  usePlanStore.setState(({ pendingTicks }) => ({ pendingTicks: [...pendingTicks, tick] }));
}

export function removePendingTick(tick: PendingTick): void {
  usePlanStore.setState(({ pendingTicks }) => ({
    pendingTicks: pendingTicks.filter((other) => other !== tick),
  }));
}

export function applyPendingTicks(plan: Plan, pendingTicks: PendingTick[]): Plan {
  const doneByTaskId = new Map(pendingTicks.map(({ taskId, done }) => [taskId, done]));
  return {
    ...plan,
    tasks: plan.tasks.map((task) => ({ ...task, done: doneByTaskId.get(task.id) ?? task.done })),
  };
}
