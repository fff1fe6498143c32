import { number } from 'yup';

import { createAccountStore } from './createAccountStore';

/** The local hour of the daily reminder on this device, or null when it is off. */
const store = createAccountStore<number | null>({
  name: 'daily-reminder:v1',
  schema: number().integer().min(0).max(23).nullable().defined(),
  initialData: null,
});

export function useDailyReminderHour(): number | null {
  return store.useStore((state) => state.data);
}

export function setDailyReminderHour(hour: number | null): void {
  store.updateData(() => hour);
}
