import type { ComponentProps } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

type InterviewLoadingScreenProps = { title: string; query: ComponentProps<typeof QueryState>['query'] };

/** The loading, error and offline states of a screen whose header depends on the loaded interview. */
export function InterviewLoadingScreen({ title, query }: InterviewLoadingScreenProps) {
  return (
    <Screen title={title} exit="close">
      <QueryState query={query} skeleton={<Skeleton shapes={[140, 240]} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
