import { ApplicationForm } from '@/components/tracker/ApplicationForm';

export default function NewApplicationScreen() {
  return <ApplicationForm />;
}
