import { NotesForm } from '@/components/tracker/NotesForm';
import { ApplicationLoader } from '@/components/tracker/ApplicationLoader';

export default function NotesScreen() {
  return <ApplicationLoader>{(application) => <NotesForm application={application} />}</ApplicationLoader>;
}
