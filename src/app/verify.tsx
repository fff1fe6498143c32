import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useEmailConfirmation } from '@/queries/auth';
import { navigateBack } from '@/utils/navigation';

export default function VerifyScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const confirmationQuery = useEmailConfirmation(token);
  const continueButton = <Button label="Continue" onPress={navigateBack} />;

  return (
    <Screen exit="close">
      <QueryState
        query={confirmationQuery}
        skeleton={
          <EmptyState icon="mail" title="Confirming your e-mail…" message="This only takes a moment." />
        }
      >
        {({ isConfirmed }) =>
          isConfirmed ? (
            <EmptyState
              icon="checkmark-circle"
              tone="green"
              title="E-mail confirmed"
              message="Thank you. You're all set."
            >
              {continueButton}
            </EmptyState>
          ) : (
            <EmptyState
              icon="time"
              tone="gold"
              title="This link has expired or was already used"
              message="If your e-mail isn't confirmed yet, you can send a new link from Settings."
            >
              {continueButton}
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
