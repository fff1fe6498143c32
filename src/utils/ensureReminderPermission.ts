import { openSettings } from 'expo-linking';

import { showToast } from '@/stores/toast';

import { requestReminderPermission } from './reminders';

/** Asks for the notification permission, and points to the phone's settings when it is refused. */
export async function ensureReminderPermission(): Promise<boolean> {
  if (await requestReminderPermission()) return true;
  showToast({
    kind: 'error',
    message: 'Allow notifications for Gradlane to get reminders.',
    action: { label: 'Settings', onPress: openSettings },
  });
  return false;
}
