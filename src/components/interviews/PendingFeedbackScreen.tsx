import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

import { getFeedbackErrorMessage } from './labels';

type PendingFeedbackScreenProps = {
  /** Null while the request runs. */
  error: Error | null;
  onRetry: () => void;
  /** Given when the interview still has an open question. */
  onResume?: () => void;
};

export function PendingFeedbackScreen({ error, onRetry, onResume }: PendingFeedbackScreenProps) {
  if (!error) {
    return (
      <Screen title="Reading your answers…" exit="close">
        <Skeleton shapes={[240, 320]} />
      </Screen>
    );
  }
  return (
    <Screen title="Your feedback" exit="close">
      <OfflineBanner detail="Feedback needs a connection." />
      <EmptyState
        icon="alert-circle"
        tone="red"
        title={getFeedbackErrorMessage(error)}
        message="Your answers are saved. An interview only counts once its feedback is ready."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        {onResume && <Button variant="secondary" label="Back to the questions" onPress={onResume} />}
      </EmptyState>
    </Screen>
  );
}
