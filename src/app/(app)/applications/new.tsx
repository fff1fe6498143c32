import { useLocalSearchParams } from 'expo-router';

import { ApplicationForm } from '@/components/tracker/ApplicationForm';

export default function NewApplicationScreen() {
  const { company } = useLocalSearchParams<{ company?: string }>();
  return <ApplicationForm initialCompany={company} />;
}
