import type { Sponsor } from '@/api/sponsors';
import { Badge } from '@/components/ui/Badge';

import { formatRoute, SKILLED_WORKER_ROUTE } from './labels';

/** Green only when the organisation can sponsor a graduate hire. */
export function LicenceRatingBadge({ sponsor }: { sponsor: Sponsor }) {
  if (sponsor.typeRating === 'B rating')
    return <Badge label={sponsor.typeRating} tone="gold" icon="warning" />;
  return sponsor.standing === 'licensed' ? (
    <Badge label={sponsor.typeRating} tone="green" icon="shield-checkmark" />
  ) : (
    <Badge label={sponsor.typeRating} tone="muted" icon="shield-outline" />
  );
}

export function RouteBadges({ routes }: { routes: string[] }) {
  return routes.map((route) => (
    <Badge key={route} label={formatRoute(route)} tone={route === SKILLED_WORKER_ROUTE ? 'blue' : 'muted'} />
  ));
}
