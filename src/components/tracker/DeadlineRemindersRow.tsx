import { Checkbox } from '@/components/ui/Checkbox';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { setDeadlineRemindersOn, useAreDeadlineRemindersOn } from '@/stores/deadlineReminders';
import { ensureReminderPermission } from '@/utils/ensureReminderPermission';
import { ARE_REMINDERS_SUPPORTED } from '@/utils/reminders';

async function toggleReminders(isOn: boolean): Promise<void> {
  setDeadlineRemindersOn(isOn && (await ensureReminderPermission()));
}

export function DeadlineRemindersRow() {
  const areRemindersOn = useAreDeadlineRemindersOn();
  if (!ARE_REMINDERS_SUPPORTED) return null;
  return (
    <ListRow
      leading={<IconDisc icon="alarm" tone="gold" />}
      title="Remind me the day before"
      subtitle="For all rounds and closing dates"
      control={
        <Checkbox label="Remind me the day before" isChecked={areRemindersOn} onChange={toggleReminders} />
      }
    />
  );
}
