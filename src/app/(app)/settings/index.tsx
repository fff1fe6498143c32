import { router } from 'expo-router';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { DeleteAccountButton, SignOutButton } from '@/components/settings/AccountActions';
import { DailyReminderRow } from '@/components/settings/DailyReminderRow';
import { ConfirmEmailRow, DownloadDataRow, ManageSubscriptionRow } from '@/components/settings/SettingsRows';
import { UsageCard } from '@/components/settings/UsageCard';
import { DeadlineRemindersRow } from '@/components/tracker/DeadlineRemindersRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';
import { formatCount } from '@/utils/format';
import { ARE_REMINDERS_SUPPORTED } from '@/utils/reminders';

export default function SettingsScreen() {
  const user = useUser();
  if (!user?.profile) return null;
  const { targetRole, dailyMinutes, skills } = user.profile;

  return (
    <Screen title="Settings" exit="back">
      <UsageCard user={user} />
      {!user.emailVerified && <ConfirmEmailRow />}
      <ListRow
        leading={<IconDisc icon="flag" />}
        title="Your goal"
        subtitle={`${targetRole} · ${dailyMinutes} min`}
        isTruncated
        onPress={() => router.navigate('/settings/goal')}
      />
      <ListRow
        leading={<IconDisc icon="sparkles" tone="pink" />}
        title="Your skills"
        subtitle={
          skills.length > 0
            ? `${formatCount(skills.length, 'skill')} used for matches`
            : 'Add some for better matches'
        }
        onPress={() => router.navigate('/settings/skills')}
      />
      {ARE_REMINDERS_SUPPORTED && <DailyReminderRow />}
      <DeadlineRemindersRow />
      <ListRow
        leading={<IconDisc icon="key" tone="blue" />}
        title="Change password"
        onPress={() => router.navigate('/settings/password')}
      />
      {user.tier !== 'free' && <ManageSubscriptionRow />}
      <DownloadDataRow />
      <SignOutButton />
      <DeleteAccountButton />
      <LegalLinks />
    </Screen>
  );
}
