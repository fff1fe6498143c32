// A browser cannot schedule local notifications, so screens hide their reminder controls.
export const ARE_REMINDERS_SUPPORTED = false;

export async function requestReminderPermission(): Promise<boolean> {
  return false;
}

export async function replaceReminders(): Promise<void> {}

export async function cancelAllReminders(): Promise<void> {}

export function useReminderNavigation(): void {}
