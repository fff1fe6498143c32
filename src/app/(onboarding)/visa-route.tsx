import { router } from 'expo-router';
import { useFormikContext } from 'formik';

import type { GoalValues } from '@/components/goal/goalForm';
import { GoalOptions } from '@/components/goal/GoalOptions';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';

export default function VisaRouteScreen() {
  const { values } = useFormikContext<GoalValues>();
  return (
    <OnboardingStep
      stepNumber={2}
      title="What's your visa route?"
      message="We'll put employers who can sponsor you first."
      footer={
        <Button
          label="Continue"
          isDisabled={!values.visaRoute}
          onPress={() => router.navigate('/daily-minutes')}
        />
      }
    >
      <GoalOptions name="visaRoute" />
    </OnboardingStep>
  );
}
