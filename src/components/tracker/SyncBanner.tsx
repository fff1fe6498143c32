import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTrackerSync } from '@/queries/applications';
import { usePendingChangeCount } from '@/stores/tracker';
import { formatCount } from '@/utils/format';

export function SyncBanner() {
  const isOnline = useIsOnline();
  const pendingCount = usePendingChangeCount();
  const { isError } = useTrackerSync();
  const detail =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will sync later.`
      : 'Any changes will sync later.';
  if (isOnline && isError)
    return <Banner icon="cloud-offline" message={`We can't reach Gradlane just now. ${detail}`} />;
  return <OfflineBanner detail={detail} />;
}
