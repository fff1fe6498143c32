import { Stack } from 'expo-router';

import { TestDraftSync } from '@/components/practice/TestDraftSync';
import { TrackerProvider } from '@/components/tracker/TrackerProvider';
import { useDailyReminderSchedule } from '@/hooks/useDailyReminderSchedule';
import { usePaywallOnLimit } from '@/hooks/usePaywallOnLimit';
import { useUnfinishedPurchases } from '@/queries/billing';
import { useOfflineCopies } from '@/queries/offlineCopies';
import { useUserId } from '@/stores/session';
import { useReminderNavigation } from '@/utils/reminders';

// A link to any screen opens it above the tabs, so that Back works.
export const unstable_settings = { anchor: '(tabs)' };

function AccountLayout({ userId }: { userId: string }) {
  usePaywallOnLimit();
  useReminderNavigation();
  useUnfinishedPurchases();
  useOfflineCopies();
  useDailyReminderSchedule();

  return (
    <TrackerProvider userId={userId}>
      <TestDraftSync />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </TrackerProvider>
  );
}

export default function AppLayout() {
  const userId = useUserId();
  // A password reset link can switch accounts with no sign-out. The key discards the previous account's state.
  return userId ? <AccountLayout key={userId} userId={userId} /> : null;
}
