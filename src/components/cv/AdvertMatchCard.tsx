import type { Schemas } from '@/api/types';
import { SkillMatchCard } from '@/components/matches/SkillMatchCard';
import { Banner } from '@/components/ui/Banner';

export function AdvertMatchCard({ match }: { match: Schemas['CvAdvertMatchResponse'] }) {
  if (match.matchPct === null) {
    return (
      <Banner
        tone="blue"
        icon="information-circle"
        message="We found no skills in that advert to compare with your CV."
      />
    );
  }
  return (
    <SkillMatchCard
      title="Match with your advert"
      percent={match.matchPct}
      match={{ ...match, hasProfileSkills: true }}
    />
  );
}
