import { ApplicationDetail } from '@/components/tracker/ApplicationDetail';
import { ApplicationGate } from '@/components/tracker/ApplicationGate';

export default function ApplicationScreen() {
  return (
    <ApplicationGate>{(application) => <ApplicationDetail application={application} />}</ApplicationGate>
  );
}
