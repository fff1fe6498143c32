import { router } from 'expo-router';

import type { InterviewSummary } from '@/api/interviews';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { capitalizeFirstLetter, formatCount, formatRelativeDay } from '@/utils/format';

import { formatRating } from './labels';
import { buildInterviewHref } from './navigation';
import { RatingBadge } from './RatingBadge';

export function InterviewRow({ interview }: { interview: InterviewSummary }) {
  const { id, kind, role, rating, questionCount, completedAt } = interview;
  if (rating === null || completedAt === null) return null;
  const isDrill = kind === 'drill';
  const title = isDrill ? 'Daily drill' : role;
  const day = capitalizeFirstLetter(formatRelativeDay(completedAt));
  const subtitle = isDrill ? day : `${day} · ${formatCount(questionCount, 'question')}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isTruncated
      label={`${title}, ${subtitle}, rated ${formatRating(rating)}`}
      leading={<IconDisc icon={isDrill ? 'flash' : 'mic'} tone={isDrill ? 'accent' : 'pink'} />}
      trailing={<RatingBadge rating={rating} />}
      onPress={() => router.navigate(buildInterviewHref(id))}
    />
  );
}
