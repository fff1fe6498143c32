import { router } from 'expo-router';
import { useFormikContext } from 'formik';

import type { GoalValues } from '@/components/goal/goalForm';
import { TargetRoleField } from '@/components/goal/TargetRoleField';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/queries/auth';

export default function TargetRoleScreen() {
  const form = useFormikContext<GoalValues>();
  const signOut = useSignOut();

  async function continueWhenValid(): Promise<void> {
    const errors = await form.setFieldTouched('targetRole');
    if (!errors?.targetRole) router.navigate('/visa-route');
  }

  return (
    <OnboardingStep
      stepNumber={1}
      title="What role are you after?"
      message="We'll score your CV and choose your questions for it."
      footer={
        <Button label="Continue" isDisabled={form.values.targetRole === ''} onPress={continueWhenValid} />
      }
    >
      <TargetRoleField isLabelHidden returnKeyType="next" onSubmitEditing={continueWhenValid} />
      <Button
        variant="link"
        label="Use a different account"
        onPress={() => signOut.mutate()}
        style={{ marginTop: 'auto' }}
      />
    </OnboardingStep>
  );
}
