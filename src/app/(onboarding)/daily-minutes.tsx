import { Redirect } from 'expo-router';
import { useFormikContext } from 'formik';

import type { GoalValues } from '@/components/goal/goalForm';
import { GoalOptions } from '@/components/goal/GoalOptions';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';

export default function DailyMinutesScreen() {
  const { values, isSubmitting, submitForm } = useFormikContext<GoalValues>();
  // Reloading the web version here loses the earlier answers.
  if (!values.targetRole || !values.visaRoute) return <Redirect href="/target-role" />;
  return (
    <OnboardingStep
      stepNumber={3}
      title="How long have you got each day?"
      message="Your daily plan will fit inside it. You can change this later."
      footer={
        <Button
          label="Create my plan"
          isDisabled={!values.dailyMinutes}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <GoalOptions name="dailyMinutes" />
    </OnboardingStep>
  );
}
