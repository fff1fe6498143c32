import { addWeeks, format, parseISO } from 'date-fns';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useApplications, useTracker } from '@/stores/tracker';
import {
  EMPTY_CONTENT,
  isInProgress,
  listAllowedStatuses,
  type ApplicationVersion,
} from '@/utils/tracker/application';
import { findDuplicate } from '@/utils/tracker/selectors';

import { applicationSchema, convertToContent } from './validation';
import { CompanySponsorCheck } from './CompanySponsorCheck';
import { DeadlineRemindersRow } from './DeadlineRemindersRow';
import { STATUS_STYLES } from './labels';

const INITIAL_STATUS_OPTIONS = listAllowedStatuses('saved')
  .filter((status) => isInProgress({ status }))
  .map((status) => ({ value: status, label: STATUS_STYLES[status].label }));

type ApplicationFormProps = { application?: ApplicationVersion; initialCompany?: string };

/** Edits `application`, or adds a new one when it is omitted. */
export function ApplicationForm({ application, initialCompany = '' }: ApplicationFormProps) {
  const tracker = useTracker();
  const applications = useApplications();
  const titleRef = useRef<TextInput>(null);
  const urlRef = useRef<TextInput>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { company, title, url, closingDate, status } = application ?? {
    ...EMPTY_CONTENT,
    company: initialCompany,
  };

  const form = useFormik({
    initialValues: { company, title, url: url ?? '', closingDate, status },
    validationSchema: applicationSchema,
    onSubmit: (values) => {
      if (application) tracker.edit(application.id, convertToContent(values));
      else tracker.add({ ...convertToContent(values), status: values.status });
      setIsSaved(true);
    },
  });
  const { values } = form;
  const duplicate = findDuplicate(
    applications.filter(({ id }) => id !== application?.id),
    { ...EMPTY_CONTENT, ...convertToContent(values) },
  );

  function setClosingDate(date: Date | null): void {
    void form.setFieldValue('closingDate', date && format(date, 'yyyy-MM-dd'));
  }

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={application ? 'Edit application' : 'Add an application'}
        isSaved={isSaved}
        successMessage={initialCompany ? 'Added to your tracker.' : undefined}
      >
        <FormField
          name="company"
          label="Company"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => titleRef.current?.focus()}
        />
        <CompanySponsorCheck company={values.company} />
        <FormField
          ref={titleRef}
          name="title"
          label="Job title"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => urlRef.current?.focus()}
        />
        {duplicate && !isSaved && (
          <Banner
            message={`You already track ${duplicate.title} at ${duplicate.company} (${STATUS_STYLES[duplicate.status].label}).`}
          />
        )}
        <FormField
          ref={urlRef}
          name="url"
          label="Link (optional)"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {values.closingDate ? (
          <>
            <DateField
              label="Closing date"
              mode="date"
              value={parseISO(values.closingDate)}
              onChange={setClosingDate}
            />
            <DeadlineRemindersRow />
            <Button variant="link" label="Remove closing date" onPress={() => setClosingDate(null)} />
          </>
        ) : (
          <Button
            variant="secondary"
            icon="calendar-outline"
            label="Add a closing date"
            onPress={() => setClosingDate(addWeeks(new Date(), 1))}
          />
        )}
        {!application && (
          <>
            <SectionHeading title="Status" />
            <ChipGroup
              label="Status"
              options={INITIAL_STATUS_OPTIONS}
              value={values.status}
              onChange={(value) => form.setFieldValue('status', value)}
            />
          </>
        )}
      </FormScreen>
    </FormikProvider>
  );
}
