import { create } from 'zustand';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type OpenDialog = Confirmation & { resolve: (isConfirmed: boolean) => void };

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Opens the dialog and resolves to true when the user confirms. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...confirmation, resolve } }));
}

export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}
