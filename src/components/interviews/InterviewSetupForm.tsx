import { useFormikContext } from 'formik';

import { AllowanceNote } from '@/components/billing/AllowanceNote';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormField } from '@/components/ui/FormField';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { DISCARD_CHANGES_CONFIRMATION, useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';

import { MODE_OPTIONS } from './labels';
import { QUESTION_COUNTS, type SetupValues } from './setupForm';

type InterviewSetupFormProps = { roleTitle?: string; isStarting: boolean; error: Error | null };

const COUNT_OPTIONS = QUESTION_COUNTS.map((count) => ({ value: count, label: String(count) }));

export function InterviewSetupForm({ roleTitle, isStarting, error }: InterviewSetupFormProps) {
  const { values, setFieldValue, submitForm } = useFormikContext<SetupValues>();
  const isOnline = useIsOnline();
  useLeaveConfirmation(values.customText.trim() !== '', DISCARD_CHANGES_CONFIRMATION);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label="Start interview" isLoading={isStarting} isDisabled={!isOnline} onPress={submitForm} />
      <AllowanceNote counter="interviews" detail="It counts once you finish." />
    </>
  );

  return (
    <Screen title="Mock interview" subtitle={roleTitle && `For ${roleTitle}`} exit="close" footer={footer}>
      <OfflineBanner detail="Interviews need a connection." />
      <Column role="radiogroup" aria-label="Questions">
        <OptionRow
          title="Tailored questions"
          subtitle="For the role and your CV"
          leading={<IconDisc icon="sparkles" />}
          isSelected={values.source === 'tailored'}
          onPress={() => setFieldValue('source', 'tailored')}
        />
        <OptionRow
          title="My own questions"
          subtitle="Asked as typed"
          leading={<IconDisc icon="create" tone="blue" />}
          isSelected={values.source === 'custom'}
          onPress={() => setFieldValue('source', 'custom')}
        />
      </Column>
      {values.source === 'custom' ? (
        <FormField name="customText" label="Your questions" hint="One on each line, up to 8." multiline />
      ) : (
        <>
          <SectionHeading title="How many questions?" />
          <ChipGroup
            label="Number of questions"
            options={COUNT_OPTIONS}
            value={values.questionCount}
            onChange={(count) => setFieldValue('questionCount', count)}
          />
          <Text variant="small" tone="muted">
            That includes any follow-ups on your answers.
          </Text>
        </>
      )}
      <SectionHeading title="How will you answer?" />
      <ChipGroup
        label="Answer by"
        options={MODE_OPTIONS}
        value={values.mode}
        onChange={(mode) => setFieldValue('mode', mode)}
      />
      <Text variant="small" tone="muted">
        You can switch at any point. Recordings are turned into text and then deleted.
      </Text>
    </Screen>
  );
}
