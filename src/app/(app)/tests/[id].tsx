import { useLocalSearchParams } from 'expo-router';

import { RunningTest } from '@/components/practice/RunningTest';
import { SubmittedTest } from '@/components/practice/SubmittedTest';
import { TestResults } from '@/components/practice/TestResults';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTest } from '@/queries/aptitude';

export default function TestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { draft, resultQuery } = useTest(id);

  if (draft) return draft.isSubmitted ? <SubmittedTest draft={draft} /> : <RunningTest draft={draft} />;
  if (resultQuery.data) return <TestResults key={id} result={resultQuery.data} />;
  return (
    <Screen title="Aptitude test" exit="close">
      <QueryState query={resultQuery} skeleton={<Skeleton shapes={[200, 'row', 'row', 'row']} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
