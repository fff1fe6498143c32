import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { setDailyReminderHour, useDailyReminderHour } from '@/stores/dailyReminder';
import { ensureReminderPermission } from '@/utils/ensureReminderPermission';

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

const HOUR_OPTIONS = [7, 8, 9, 10, 12, 13, 15, 17, 18, 19, 20, 21].map((hour) => ({
  value: hour,
  label: formatHour(hour),
}));

export function DailyReminderRow() {
  const hour = useDailyReminderHour();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function selectHour(selectedHour: number | null): Promise<void> {
    setIsSheetOpen(false);
    if (selectedHour === null || (await ensureReminderPermission())) setDailyReminderHour(selectedHour);
  }

  return (
    <>
      <ListRow
        leading={<IconDisc icon="notifications" tone="blue" />}
        title="Daily reminder"
        subtitle={hour === null ? 'Off' : formatHour(hour)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Remind me each day at" onClose={() => setIsSheetOpen(false)}>
          <ChipGroup label="Reminder time" options={HOUR_OPTIONS} value={hour} onChange={selectHour} />
          {hour !== null && <Button variant="secondary" label="Turn off" onPress={() => selectHour(null)} />}
        </Sheet>
      )}
    </>
  );
}
