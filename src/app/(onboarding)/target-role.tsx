import { router } from 'expo-router';
import { useFormikContext } from 'formik';

import type { GoalValues } from '@/components/goal/goalForm';
import { TargetRoleField } from '@/components/goal/TargetRoleField';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/queries/auth';
import { useUser } from '@/stores/session';

export default function TargetRoleScreen() {
  const form = useFormikContext<GoalValues>();
  const signOut = useSignOut();
  const user = useUser();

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
      <Column gap="none" style={{ marginTop: 'auto' }}>
        {user?.emailVerified === false && (
          <Text variant="small" tone="muted" isCentered>
            We've sent a confirmation link to {user.email}.
          </Text>
        )}
        <Button variant="link" label="Use a different account" onPress={() => signOut.mutate()} />
      </Column>
    </OnboardingStep>
  );
}
