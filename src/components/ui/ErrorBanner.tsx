import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';

import { Banner } from './Banner';

/** Shows a failed request inside a form. A reached limit is left to the paywall, since an upgrade outdates it. */
export function ErrorBanner({ error }: { error: Error | null }) {
  if (!error || hasErrorCode(error, 'limit_reached')) return null;
  return <Banner tone="red" message={getErrorMessage(error)} />;
}
