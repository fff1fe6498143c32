import { Stack } from 'expo-router';
import { Formik } from 'formik';

import { goalSchema, type GoalValues } from '@/components/goal/goalForm';
import { useSaveProfile } from '@/queries/profile';

export const unstable_settings = { anchor: 'target-role' };

const initialValues: GoalValues = { targetRole: '' };

/** One form spans the three steps. Saving it gives the user a profile, which opens Today. */
export default function OnboardingLayout() {
  const saveProfile = useSaveProfile();
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={goalSchema}
      onSubmit={(values, form) =>
        saveProfile.mutate(goalSchema.cast(values), { onError: () => form.setSubmitting(false) })
      }
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="target-role" />
      </Stack>
    </Formik>
  );
}
