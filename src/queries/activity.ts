import { useQueryClient } from '@tanstack/react-query';

import { sharedKeys } from './keys';

/** Returns a function that refetches what any completed work can change: the plan, progress and usage. */
export function useInvalidateActivity(): () => void {
  const queryClient = useQueryClient();
  return () => {
    for (const queryKey of [sharedKeys.plan, sharedKeys.progress, sharedKeys.usage]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}
