import { Stack } from 'expo-router';

import { TestDraftSync } from '@/components/practice/TestDraftSync';
import { TrackerProvider } from '@/components/tracker/TrackerProvider';
import { useDailyReminderSchedule } from '@/hooks/useDailyReminderSchedule';
import { usePaywallOnLimit } from '@/hooks/usePaywallOnLimit';
import { useUnfinishedPurchases } from '@/queries/billing';
import { useOfflineCopies } from '@/queries/offlineCopies';
import { useReminderNavigation } from '@/utils/reminders';

// A link to any screen opens it above the tabs, so that Back works.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  usePaywallOnLimit();
  useReminderNavigation();
  useUnfinishedPurchases();
  useOfflineCopies();
  useDailyReminderSchedule();

  return (
    <TrackerProvider>
      <TestDraftSync />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </TrackerProvider>
  );
}
