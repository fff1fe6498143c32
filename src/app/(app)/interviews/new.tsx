import { Redirect, useLocalSearchParams } from 'expo-router';
import { Formik } from 'formik';

import { InterviewSetupForm } from '@/components/interviews/InterviewSetupForm';
import { buildInterviewHref } from '@/components/interviews/navigation';
import {
  DEFAULT_QUESTION_COUNT,
  parseQuestions,
  setupSchema,
  type SetupValues,
} from '@/components/interviews/setupForm';
import { useActiveInterview, useStartInterview } from '@/queries/interviews';
import { setPreferredMode, usePreferredMode } from '@/stores/answerMode';
import { requestConfirmation, type Confirmation } from '@/stores/dialog';
import { useUser } from '@/stores/session';

type SetupParams = { roleId?: string; applicationId?: string; title?: string };

const REPLACE_CONFIRMATION: Confirmation = {
  title: 'Replace your unfinished interview?',
  message: "You won't get feedback on its answers. To keep it, resume it from Coach.",
  confirmLabel: 'Start a new one',
  isDestructive: true,
};

export default function NewInterviewScreen() {
  const { roleId, applicationId, title } = useLocalSearchParams<SetupParams>();
  const targetRole = useUser()?.profile?.targetRole;
  const preferredMode = usePreferredMode();
  const { data: activeInterview } = useActiveInterview();
  const startInterview = useStartInterview();

  async function handleSubmit({ mode, source, questionCount, customText }: SetupValues): Promise<void> {
    if (activeInterview && !(await requestConfirmation(REPLACE_CONFIRMATION))) return;
    const questions =
      source === 'custom' ? { customQuestions: parseQuestions(customText) } : { questionCount };
    setPreferredMode(mode);
    startInterview.mutate({ kind: 'mock', mode, roleId, applicationId, ...questions });
  }

  if (startInterview.data) return <Redirect href={buildInterviewHref(startInterview.data.id)} />;
  return (
    <Formik<SetupValues>
      initialValues={{
        mode: preferredMode,
        source: 'tailored',
        questionCount: DEFAULT_QUESTION_COUNT,
        customText: '',
      }}
      validationSchema={setupSchema}
      onSubmit={handleSubmit}
    >
      <InterviewSetupForm
        roleTitle={roleId || applicationId ? title : targetRole}
        isStarting={startInterview.isPending}
        error={startInterview.error}
      />
    </Formik>
  );
}
