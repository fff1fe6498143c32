import { Badge } from '@/components/ui/Badge';

import { getRatingTone, MAX_RATING } from './labels';

export function RatingBadge({ rating }: { rating: number }) {
  return <Badge icon="star" label={`${rating}/${MAX_RATING}`} tone={getRatingTone(rating)} />;
}
