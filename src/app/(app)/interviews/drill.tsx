import { Redirect } from 'expo-router';
import { useEffect } from 'react';

import { InterviewLoadingScreen } from '@/components/interviews/InterviewLoadingScreen';
import { buildInterviewHref } from '@/components/interviews/navigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartInterview } from '@/queries/interviews';
import { usePreferredMode } from '@/stores/answerMode';

/** The server returns today's drill if it exists, so this starts it, resumes it or shows its feedback. */
export default function DrillScreen() {
  const mode = usePreferredMode();
  const isOnline = useIsOnline();
  const { mutate: startInterview, data, error, isPending } = useStartInterview();

  useEffect(() => {
    if (isOnline) startInterview({ kind: 'drill', mode });
  }, [isOnline, mode, startInterview]);

  if (data) return <Redirect href={buildInterviewHref(data.id)} />;
  return (
    <InterviewLoadingScreen
      title="Daily drill"
      query={{ data, error, isFetching: isPending, refetch: () => startInterview({ kind: 'drill', mode }) }}
    />
  );
}
