import { useFormikContext } from 'formik';
import { useEffect, type ReactNode } from 'react';

import { DISCARD_CHANGES_CONFIRMATION, useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { showToast } from '@/stores/toast';
import { navigateBack } from '@/utils/navigation';

import { Button } from './Button';
import { Screen } from './Screen';

type FormScreenProps = {
  title: string;
  isSaved: boolean;
  isSaving?: boolean;
  /** For a form whose result is not visible on the screen behind it. */
  successMessage?: string;
  children: ReactNode;
};

/** A Formik form's screen: it saves from the footer, asks before discarding edits, and closes once saved. */
export function FormScreen({ title, isSaved, isSaving, successMessage, children }: FormScreenProps) {
  const { dirty, submitForm } = useFormikContext();
  useLeaveConfirmation(dirty && !isSaved, DISCARD_CHANGES_CONFIRMATION);

  useEffect(() => {
    if (!isSaved) return;
    if (successMessage) showToast({ kind: 'success', message: successMessage });
    navigateBack();
  }, [isSaved, successMessage]);

  return (
    <Screen
      title={title}
      exit="back"
      footer={<Button label="Save" isLoading={isSaving || isSaved} onPress={submitForm} />}
    >
      {children}
    </Screen>
  );
}
