import { ApplicationForm } from '@/components/tracker/ApplicationForm';
import { ApplicationGate } from '@/components/tracker/ApplicationGate';

export default function EditApplicationScreen() {
  return <ApplicationGate>{(application) => <ApplicationForm application={application} />}</ApplicationGate>;
}
