import type { ProfileReview } from '@/api/reviews';
import { FixAdvice } from '@/components/cv/FixAdvice';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { ScoreSummary } from '@/components/ui/ScoreSummary';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { formatRelativeDay } from '@/utils/format';
import { getScoreBand } from '@/utils/score';

import { CRITERION_TITLES, MAX_CRITERION_SCORE } from './criteria';

const HEADLINES = { Strong: 'Ready for recruiters', Fair: 'A good start', Weak: 'Easy to overlook' } as const;

function CriteriaCard({ review }: { review: ProfileReview }) {
  return (
    <Card>
      <ScoreSummary
        label={`Profile score ${review.total} out of 100`}
        fraction={review.total / 100}
        valueText={String(review.total)}
        caption="out of 100"
      >
        <Text variant="subheading">{HEADLINES[getScoreBand(review.total).label]}</Text>
        {review.targetRole && (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            For {review.targetRole}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          Reviewed {formatRelativeDay(review.createdAt)}
        </Text>
      </ScoreSummary>
      {review.criteria.map(({ name, score }) => (
        <Meter
          key={name}
          label={CRITERION_TITLES[name]}
          valueText={`${score} of ${MAX_CRITERION_SCORE}`}
          fraction={score / MAX_CRITERION_SCORE}
          tone={getScoreBand((100 * score) / MAX_CRITERION_SCORE).tone}
        />
      ))}
    </Card>
  );
}

export function Scorecard({ review }: { review: ProfileReview }) {
  return (
    <>
      <CriteriaCard review={review} />
      {!review.isRoleKnown && (
        <Banner
          tone="blue"
          icon="information-circle"
          message="We don't have a skills list for your target role, so we scored your keywords on general graduate skills."
        />
      )}
      <SectionHeading title="Your top three fixes" />
      {review.fixDetails.map((fix, index) => (
        <Card key={index} testID="profile-fix" variant={index === 0 ? 'highlight' : 'default'}>
          <Row gap="sm" isWrapping>
            <Badge label={`Fix ${index + 1}`} />
            <Text variant="caption" tone="muted">
              {CRITERION_TITLES[fix.criterion]}
            </Text>
          </Row>
          <Text variant="label">{fix.text}</Text>
          <FixAdvice fix={fix} />
        </Card>
      ))}
    </>
  );
}
