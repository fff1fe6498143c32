import { useEffect } from 'react';

import { useDailyReminderHour } from '@/stores/dailyReminder';
import { replaceReminders } from '@/utils/reminders';

const CONTENT = {
  title: "Today's plan is ready",
  body: 'A few minutes now keeps your search moving.',
  path: '/',
};

export function useDailyReminderSchedule(): void {
  const hour = useDailyReminderHour();
  useEffect(() => {
    void replaceReminders('daily', hour === null ? [] : [{ ...CONTENT, time: { hour, minute: 0 } }]);
  }, [hour]);
}
