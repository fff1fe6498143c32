import { create } from 'zustand';

export type Toast = {
  message: string;
  kind: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showStorageErrorToast(): void {
  showToast({ kind: 'error', message: "We couldn't save that on this device. Free up some storage." });
}
