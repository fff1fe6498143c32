import { format } from 'date-fns';
import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';

export default function TodayScreen() {
  return (
    <Screen
      title="Today"
      subtitle={format(new Date(), 'EEEE d MMMM')}
      action={
        <IconButton
          icon="settings-outline"
          label="Settings"
          isFilled
          onPress={() => router.push('/settings')}
        />
      }
    >
      <OfflineBanner detail="This is your saved plan." />
    </Screen>
  );
}
