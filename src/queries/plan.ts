import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { startOfTomorrow } from 'date-fns';

import { fetchPlan, fetchProgress, updateTask } from '@/api/plan';
import {
  addPendingTaskUpdate,
  applyPendingTaskUpdates,
  removePendingTaskUpdate,
  usePlanStore,
  type PendingTaskUpdate,
} from '@/stores/plan';

import { sharedKeys } from './keys';

// Allows for a device clock that is slightly ahead of the server's.
const MIDNIGHT_MARGIN_MS = 30_000;

export function usePlan() {
  const pendingTaskUpdates = usePlanStore((state) => state.pendingTaskUpdates);
  return useQuery({
    queryKey: sharedKeys.plan,
    queryFn: fetchPlan,
    select: (plan) => applyPendingTaskUpdates(plan, pendingTaskUpdates),
    refetchInterval: () => startOfTomorrow().getTime() + MIDNIGHT_MARGIN_MS - Date.now(),
  });
}

export function useSetTaskDone() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ taskId, done }: PendingTaskUpdate) => updateTask(taskId, { done }),
    // One scope sends quick successive updates in order.
    scope: { id: 'plan-tasks' },
    onMutate: addPendingTaskUpdate,
    onSuccess: (plan) => queryClient.setQueryData(sharedKeys.plan, plan),
    onSettled: (_plan, _error, update) => {
      removePendingTaskUpdate(update);
      // A CV fix follows its task. Refetching the plan also updates its offline copy.
      void queryClient.invalidateQueries({ queryKey: sharedKeys.cvScans });
      void queryClient.invalidateQueries({ queryKey: sharedKeys.plan });
    },
  });
}

export function useProgress() {
  return useQuery({ queryKey: sharedKeys.progress, queryFn: fetchProgress, staleTime: 0 });
}
