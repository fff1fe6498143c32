import { getErrorMessage } from '@/api/errorMessages';

import { Banner } from './Banner';

/** Shows a failed request inside a form. Renders nothing when `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }) {
  return error && <Banner tone="red" message={getErrorMessage(error)} />;
}
