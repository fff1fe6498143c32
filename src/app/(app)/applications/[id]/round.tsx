import { useLocalSearchParams } from 'expo-router';

import { ApplicationGate } from '@/components/tracker/ApplicationGate';
import { RoundForm } from '@/components/tracker/RoundForm';

export default function RoundScreen() {
  const { roundId } = useLocalSearchParams<{ roundId?: string }>();
  return (
    <ApplicationGate>
      {(application) => <RoundForm application={application} roundId={roundId} />}
    </ApplicationGate>
  );
}
