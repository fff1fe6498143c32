import { Redirect, useLocalSearchParams } from 'expo-router';

import { PracticeOverview } from '@/components/practice/PracticeOverview';
import { isAptitudeType } from '@/constants/aptitude';

export default function PracticeScreen() {
  const { type } = useLocalSearchParams<{ type: string }>();
  return isAptitudeType(type) ? <PracticeOverview type={type} /> : <Redirect href="/coach" />;
}
