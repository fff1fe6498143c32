import { useLocalSearchParams } from 'expo-router';

import { ApplicationLoader } from '@/components/tracker/ApplicationLoader';
import { RoundForm } from '@/components/tracker/RoundForm';

export default function RoundScreen() {
  const { roundId } = useLocalSearchParams<{ roundId?: string }>();
  return (
    <ApplicationLoader>
      {(application) => <RoundForm application={application} roundId={roundId} />}
    </ApplicationLoader>
  );
}
