import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { startOfTomorrow } from 'date-fns';

import { fetchPlan, fetchProgress, updateTask } from '@/api/plan';
import {
  addPendingTick,
  applyPendingTicks,
  removePendingTick,
  usePlanStore,
  type PendingTick,
} from '@/stores/plan';

import { sharedKeys } from './keys';

// Allows for a device clock that is slightly ahead of the server's.
const MIDNIGHT_MARGIN_MS = 30_000;

export function usePlan() {
  const pendingTicks = usePlanStore((state) => state.pendingTicks);
  return useQuery({
    queryKey: sharedKeys.plan,
    queryFn: fetchPlan,
    select: (plan) => applyPendingTicks(plan, pendingTicks),
    refetchInterval: () => startOfTomorrow().getTime() + MIDNIGHT_MARGIN_MS - Date.now(),
  });
}

export function useSetTaskDone() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ taskId, done }: PendingTick) => updateTask(taskId, { done }),
    // One scope sends quick successive ticks in order.
    scope: { id: 'plan-tasks' },
    onMutate: addPendingTick,
    onSuccess: (plan) => queryClient.setQueryData(sharedKeys.plan, plan),
    onSettled: (_plan, _error, tick) => {
      removePendingTick(tick);
      // A CV fix follows its task. Refetching the plan also updates its offline copy.
      void queryClient.invalidateQueries({ queryKey: sharedKeys.cvScans });
      void queryClient.invalidateQueries({ queryKey: sharedKeys.plan });
    },
  });
}

export function useProgress() {
  return useQuery({ queryKey: sharedKeys.progress, queryFn: fetchProgress, staleTime: 0 });
}
