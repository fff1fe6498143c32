import { router, useLocalSearchParams } from 'expo-router';

import { ActiveInterview } from '@/components/interviews/ActiveInterview';
import { FeedbackScreen } from '@/components/interviews/FeedbackScreen';
import { InterviewLoadingScreen } from '@/components/interviews/InterviewLoadingScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useInterview } from '@/queries/interviews';

export default function InterviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const interviewQuery = useInterview(id);
  const interview = interviewQuery.data;

  if (!interview) return <InterviewLoadingScreen title="Interview" query={interviewQuery} />;
  if (interview.status === 'active') return <ActiveInterview interview={interview} />;
  if (interview.status === 'completed') return <FeedbackScreen interview={interview} />;
  return (
    <Screen title="Interview" exit="close">
      <EmptyState
        icon="mic-off"
        title="This interview has ended"
        message="It was discarded or replaced by a newer one, and didn't count towards your monthly limit."
      >
        <Button label="Go to Coach" onPress={() => router.dismissTo('/coach')} />
      </EmptyState>
    </Screen>
  );
}
