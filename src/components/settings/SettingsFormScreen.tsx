import { useFormikContext } from 'formik';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { DISCARD_CHANGES_CONFIRMATION, useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';

type SettingsFormScreenProps = {
  title: string;
  successMessage: string;
  mutation: { isPending: boolean; isSuccess: boolean };
  children: ReactNode;
};

/** A Formik form's screen: it saves from the footer, asks before discarding edits, and closes once saved. */
export function SettingsFormScreen({ title, successMessage, mutation, children }: SettingsFormScreenProps) {
  const { dirty, submitForm } = useFormikContext();
  useLeaveConfirmation(dirty && !mutation.isSuccess, DISCARD_CHANGES_CONFIRMATION);

  useEffect(() => {
    if (!mutation.isSuccess) return;
    showToast({ kind: 'success', message: successMessage });
    navigateBack();
  }, [mutation.isSuccess, successMessage]);

  return (
    <Screen
      title={title}
      exit="back"
      footer={<Button label="Save" isLoading={mutation.isPending} onPress={submitForm} />}
    >
      {children}
    </Screen>
  );
}
