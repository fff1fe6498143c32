import { ApplicationForm } from '@/components/tracker/ApplicationForm';
import { ApplicationLoader } from '@/components/tracker/ApplicationLoader';

export default function EditApplicationScreen() {
  return (
    <ApplicationLoader>{(application) => <ApplicationForm application={application} />}</ApplicationLoader>
  );
}
