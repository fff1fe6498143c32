import { ApplicationDetail } from '@/components/tracker/ApplicationDetail';
import { ApplicationLoader } from '@/components/tracker/ApplicationLoader';

export default function ApplicationScreen() {
  return (
    <ApplicationLoader>{(application) => <ApplicationDetail application={application} />}</ApplicationLoader>
  );
}
