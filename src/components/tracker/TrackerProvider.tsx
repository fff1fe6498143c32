import { useEffect, useState, type ReactNode } from 'react';

import { useTrackerSync, useTrackerSyncTriggers } from '@/queries/applications';
import { useAreDeadlineRemindersOn } from '@/stores/deadlineReminders';
import { createTrackerClient, TrackerContext, useApplications, useTrackerState } from '@/stores/tracker';
import { buildReminders } from '@/utils/tracker/reminders';
import { replaceReminders } from '@/utils/reminders';

function TrackerEffects() {
  useTrackerSyncTriggers();

  const applications = useApplications();
  const isLoaded = useTrackerState((state) => state.isLoaded);
  const areRemindersOn = useAreDeadlineRemindersOn();
  // Each sync also reschedules, which follows a change of time zone.
  const { dataUpdatedAt: lastSyncTime } = useTrackerSync();
  useEffect(() => {
    if (isLoaded)
      void replaceReminders('deadlines', areRemindersOn ? buildReminders(applications, new Date()) : []);
  }, [applications, areRemindersOn, isLoaded, lastSyncTime]);

  return null;
}

/** Provides the signed-in user's tracker, and keeps it and its reminders current. */
export function TrackerProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const [tracker] = useState(() => createTrackerClient(userId));
  return (
    <TrackerContext value={tracker}>
      <TrackerEffects />
      {children}
    </TrackerContext>
  );
}
