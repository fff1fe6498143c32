import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';

export type Reminder = {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** An instant, or a local time that repeats every day. */
  time: Date | { hour: number; minute: number };
};

export const ARE_REMINDERS_SUPPORTED: boolean = true;

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Updates run one after another, so that an earlier list can never outlive a later one.
let lastUpdate: Promise<void> = Promise.resolve();

function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update).catch((error) => console.warn('Updating reminders failed.', error));
  return lastUpdate;
}

function buildTrigger({ time }: Reminder): Notifications.NotificationTriggerInput {
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  return time instanceof Date
    ? { type: DATE, date: time, channelId: CHANNEL_ID }
    : { type: DAILY, ...time, channelId: CHANNEL_ID };
}

export async function requestReminderPermission(): Promise<boolean> {
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces the scheduled reminders of `group`. iOS keeps at most 64 over all groups. */
export function replaceReminders(group: string, reminders: Reminder[]): Promise<void> {
  return enqueueUpdate(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${group}:`))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const [index, reminder] of reminders.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${group}:${index}`,
        content: { title: reminder.title, body: reminder.body, data: { path: reminder.path } },
        trigger: buildTrigger(reminder),
      });
    }
  });
}

export function cancelAllReminders(): Promise<void> {
  return enqueueUpdate(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
}

/** Opens the route of a tapped reminder, from a cold start too. */
export function useReminderNavigation(): void {
  const response = Notifications.useLastNotificationResponse();
  useEffect(() => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    // Navigating to a tab from above the tabs would stack a second copy of them.
    if (path === '/') router.dismissTo(path);
    else router.navigate(path);
  }, [response]);
}
