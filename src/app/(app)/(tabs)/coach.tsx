import { router } from 'expo-router';

import { ActiveInterviewRow } from '@/components/interviews/ActiveInterviewRow';
import { DrillCard } from '@/components/interviews/DrillCard';
import { RecentInterviews } from '@/components/interviews/RecentInterviews';
import { AptitudeGrid } from '@/components/practice/AptitudeGrid';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefetchTestOverview } from '@/queries/aptitude';
import { useRefetchInterviewOverview } from '@/queries/interviews';

export default function CoachScreen() {
  const isOnline = useIsOnline();
  const refetchInterviews = useRefetchInterviewOverview();
  const refetchTests = useRefetchTestOverview();
  return (
    <Screen
      title="Coach"
      subtitle="Practise before it counts"
      onRefresh={() => Promise.all([refetchInterviews(), refetchTests()])}
    >
      <OfflineBanner detail="Practice needs a connection." />
      <DrillCard />
      <Button
        label="Mock interview"
        icon="mic"
        isDisabled={!isOnline}
        onPress={() => router.navigate('/interviews/new')}
      />
      <ActiveInterviewRow />
      <AptitudeGrid />
      <ListRow
        title="Profile optimiser"
        subtitle="Score your LinkedIn profile"
        leading={<IconDisc icon="person" tone="blue" />}
        onPress={() => router.navigate('/profile-review')}
      />
      <RecentInterviews />
    </Screen>
  );
}
