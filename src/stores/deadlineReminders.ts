import { boolean } from 'yup';

import { createAccountStore } from './createAccountStore';

const store = createAccountStore({
  name: 'deadline-reminders:v1',
  schema: boolean().required(),
  initialData: false,
});

export function useAreDeadlineRemindersOn(): boolean {
  return store.useStore((state) => state.data);
}

export function setDeadlineRemindersOn(isOn: boolean): void {
  store.updateData(() => isOn);
}
