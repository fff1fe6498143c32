import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { APTITUDE_TYPES } from '@/constants/aptitude';
import { tones } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import type { TestDraft } from '@/stores/testDrafts';

/** The wait between the end of a test and its result. */
export function SubmittedTest({ draft }: { draft: TestDraft }) {
  const isOnline = useIsOnline();
  const hasExpired = useSecondsLeft(draft.deadlineMs) === 0;
  return (
    <Screen title={`${APTITUDE_TYPES[draft.session.type].label} test`} exit="close">
      {isOnline ? (
        <EmptyState
          illustration={<ActivityIndicator size="large" color={tones.accent} aria-label="Marking" />}
          title={hasExpired ? "Time's up" : 'Marking your test'}
          message="We're sending your answers. They're saved on this device, and we'll keep trying if you leave."
        />
      ) : (
        <OfflineState message="Your answers are saved on this device. They'll be marked as soon as you reconnect." />
      )}
    </Screen>
  );
}
