import { useQueryClient } from '@tanstack/react-query';

import { planKeys } from './plan';
import { usageKeys } from './usage';

/** Returns a function that refetches what any completed work can change: the plan, progress and usage. */
export function useInvalidateActivity(): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const queryKey of [planKeys.today, planKeys.progress, usageKeys.current]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}
