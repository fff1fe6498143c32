import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

/** Renders only while offline. `detail` says what that means for the screen. */
export function OfflineBanner({ detail }: { detail: string }) {
  return useIsOnline() ? null : <Banner icon="cloud-offline" message={`You're offline. ${detail}`} />;
}
