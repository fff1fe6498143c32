import { Formik } from 'formik';

import { goalSchema } from '@/components/goal/goalForm';
import { GoalOptions } from '@/components/goal/GoalOptions';
import { TargetRoleField } from '@/components/goal/TargetRoleField';
import { FormScreen } from '@/components/ui/FormScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSaveProfile } from '@/queries/profile';
import { useUser } from '@/stores/session';

export default function GoalScreen() {
  const profile = useUser()?.profile;
  const saveProfile = useSaveProfile();
  if (!profile) return null;
  const { targetRole, visaRoute, dailyMinutes } = profile;

  return (
    <Formik
      // The stored profile may be replaced by a newer one after the screen has opened.
      enableReinitialize
      initialValues={{ targetRole, visaRoute, dailyMinutes }}
      validationSchema={goalSchema}
      onSubmit={(values) => saveProfile.mutate(values)}
    >
      <FormScreen
        title="Your goal"
        successMessage="Your goal is saved."
        isSaving={saveProfile.isPending}
        isSaved={saveProfile.isSuccess}
      >
        <TargetRoleField returnKeyType="done" />
        <SectionHeading title="Visa route" />
        <GoalOptions name="visaRoute" />
        <SectionHeading title="Minutes a day" />
        <GoalOptions name="dailyMinutes" />
      </FormScreen>
    </Formik>
  );
}
