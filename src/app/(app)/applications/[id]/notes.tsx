import { NotesForm } from '@/components/tracker/NotesForm';
import { ApplicationGate } from '@/components/tracker/ApplicationGate';

export default function NotesScreen() {
  return <ApplicationGate>{(application) => <NotesForm application={application} />}</ApplicationGate>;
}
