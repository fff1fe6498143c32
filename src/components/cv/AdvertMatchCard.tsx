import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/format';
import { getScoreBand } from '@/utils/score';

export function AdvertMatchCard({ match }: { match: Schemas['CvAdvertMatchResponse'] }) {
  const { matchPct, matchedSkills, missingSkills } = match;
  if (matchPct === null) {
    return (
      <Banner
        tone="blue"
        icon="information-circle"
        message="We found no skills in that advert to compare with your CV."
      />
    );
  }
  return (
    <Card>
      <Row>
        <ScoreRing
          label={`${matchPct}% match with the advert`}
          fraction={matchPct / 100}
          valueText={`${matchPct}%`}
          size={60}
          tone={getScoreBand(matchPct).tone}
        />
        <Column gap="none" isFlexible>
          <Text variant="label">Match with your advert</Text>
          <Text variant="small" tone="muted">
            You show {matchedSkills.length} of the{' '}
            {formatCount(matchedSkills.length + missingSkills.length, 'skill')} asked for
          </Text>
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        {matchedSkills.map((skill) => (
          <Badge key={skill} label={skill} icon="checkmark" tone="green" />
        ))}
        {missingSkills.map((skill) => (
          <Badge key={skill} label={skill} icon="add" tone="gold" />
        ))}
      </Row>
    </Card>
  );
}
