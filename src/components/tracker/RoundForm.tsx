import { setHours, startOfTomorrow } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { requestConfirmation } from '@/stores/dialog';
import { useTracker } from '@/stores/tracker';
import { LIMITS, type ApplicationVersion, type Round } from '@/utils/tracker/application';

import { buildTextSchema } from './validation';
import { OUTCOME_STYLES } from './labels';

const DEFAULT_HOUR = 10;
const TYPE_OPTIONS = ['Online test', 'Video interview', 'Phone', 'Assessment centre', 'Final'].map(
  (type) => ({ value: type, label: type }),
);
const OUTCOME_OPTIONS = (['pending', 'passed', 'failed'] as const).map((value) => ({
  value,
  label: OUTCOME_STYLES[value].label,
}));

const roundSchema = object({
  type: buildTextSchema(LIMITS.roundTypeLength).required('Choose or type the kind of round.'),
});

function createRound(): Round {
  return {
    id: randomUUID(),
    type: '',
    date: setHours(startOfTomorrow(), DEFAULT_HOUR).toISOString(),
    outcome: 'pending',
  };
}

/** Edits the round `roundId`, or adds one when the application has no such round. */
export function RoundForm({ application, roundId }: { application: ApplicationVersion; roundId?: string }) {
  const tracker = useTracker();
  const [round] = useState(() => application.rounds.find(({ id }) => id === roundId) ?? createRound());
  const [isSaved, setIsSaved] = useState(false);
  const isExisting = round.id === roundId;
  const otherRounds = application.rounds.filter(({ id }) => id !== round.id);

  function saveRounds(rounds: Round[]): void {
    tracker.edit(application.id, { rounds });
    setIsSaved(true);
  }

  async function confirmRemoval(): Promise<void> {
    const confirmation = {
      title: 'Remove this round?',
      message: `${round.type} will be removed.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) saveRounds(otherRounds);
  }

  const form = useFormik({
    initialValues: round,
    validationSchema: roundSchema,
    onSubmit: (values) => saveRounds([...otherRounds, { ...values, type: values.type.trim() }]),
  });
  const dateProps = {
    value: new Date(form.values.date),
    onChange: (date: Date) => form.setFieldValue('date', date.toISOString()),
  };

  return (
    <FormikProvider value={form}>
      <FormScreen title={isExisting ? 'Edit round' : 'Add a round'} isSaved={isSaved}>
        <FormField name="type" label="Type of round" placeholder="Choose or type one" returnKeyType="done" />
        <ChipGroup
          label="Common rounds"
          options={TYPE_OPTIONS}
          value={form.values.type}
          onChange={(type) => form.setFieldValue('type', type)}
        />
        <SectionHeading title="When" />
        <DateField label="Date" mode="date" {...dateProps} />
        <DateField label="Time" mode="time" {...dateProps} />
        <SectionHeading title="Outcome" />
        <ChipGroup
          label="Outcome"
          options={OUTCOME_OPTIONS}
          value={form.values.outcome}
          onChange={(outcome) => form.setFieldValue('outcome', outcome)}
        />
        {isExisting && <Button variant="destructive" label="Remove round" onPress={confirmRemoval} />}
      </FormScreen>
    </FormikProvider>
  );
}
