import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useTracker } from '@/stores/tracker';
import { LIMITS, type ApplicationVersion } from '@/utils/tracker/application';
import { formatNumber } from '@/utils/format';

import { buildTextSchema } from './validation';

const notesSchema = object({ notes: buildTextSchema(LIMITS.notesLength) });

export function NotesForm({ application }: { application: ApplicationVersion }) {
  const tracker = useTracker();
  const [isSaved, setIsSaved] = useState(false);
  const form = useFormik({
    initialValues: { notes: application.notes },
    validationSchema: notesSchema,
    onSubmit: ({ notes }) => {
      tracker.edit(application.id, { notes: notes.trim() });
      setIsSaved(true);
    },
  });

  return (
    <FormikProvider value={form}>
      <FormScreen title={application.company} isSaved={isSaved}>
        <FormField
          name="notes"
          label="Notes"
          hint={`${formatNumber(form.values.notes.length)} of ${formatNumber(LIMITS.notesLength)} characters`}
          multiline
          autoFocus
          style={{ height: 240 }}
        />
      </FormScreen>
    </FormikProvider>
  );
}
