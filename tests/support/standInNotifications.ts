import type { NotificationRequestInput } from 'expo-notifications';

/** Replaces expo-notifications, and keeps what is scheduled by identifier. */
export const scheduledNotifications = new Map<string | undefined, NotificationRequestInput>();

export const SchedulableTriggerInputTypes = { DATE: 'date', DAILY: 'daily' };
export const AndroidImportance = { DEFAULT: 5 };

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
export const dismissAllNotificationsAsync = async () => undefined;
export const useLastNotificationResponse = () => null;
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getAllScheduledNotificationsAsync = async () => [...scheduledNotifications.values()];
export const cancelAllScheduledNotificationsAsync = async () => scheduledNotifications.clear();
export const cancelScheduledNotificationAsync = async (identifier: string) =>
  scheduledNotifications.delete(identifier);
export const scheduleNotificationAsync = async (request: NotificationRequestInput) =>
  scheduledNotifications.set(request.identifier, request);
