import { router, useLocalSearchParams } from 'expo-router';

import { FixCard } from '@/components/cv/FixCard';
import { listRankedFixes } from '@/components/cv/sections';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useScans, useSetFixDone } from '@/queries/cv';
import { navigateBack } from '@/utils/navigation';

export default function FixScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const scansQuery = useScans();
  const setDone = useSetFixDone(id);
  const fix = scansQuery.data?.flatMap(listRankedFixes).find((candidate) => candidate.id === id);

  return (
    <Screen
      title="CV fix"
      exit="back"
      footer={
        fix?.done === false && (
          <Button
            label="Mark as done"
            isLoading={setDone.isPending}
            onPress={() => setDone.mutate(true, { onSuccess: navigateBack })}
          />
        )
      }
    >
      <QueryState
        query={{
          ...scansQuery,
          data: fix ?? (scansQuery.isSuccess && !scansQuery.isFetching ? null : undefined),
        }}
        skeleton={<Skeleton shapes={[220]} />}
        empty={
          <EmptyState
            icon="document-text"
            title="This fix has gone"
            message="The scan it came from was deleted."
          >
            <Button label="Go to your CV" onPress={() => router.dismissTo('/cv')} />
          </EmptyState>
        }
      >
        {(loadedFix) => (
          <>
            <FixCard fix={loadedFix} isHighlighted />
            <Text variant="small" tone="muted">
              Make the change in your own CV file, with your facts in place of any brackets. Your next scan
              will show what it gained.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
