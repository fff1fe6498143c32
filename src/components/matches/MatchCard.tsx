import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { getScoreBand } from '@/utils/score';

import { SkillMatchCard } from './SkillMatchCard';

export function MatchCard({ role }: { role: Schemas['RoleDetailResponse'] }) {
  return (
    <SkillMatchCard title={`${getScoreBand(role.matchPct).label} match`} percent={role.matchPct} match={role}>
      {role.isForExperienced && (
        <IconLine icon="alert-circle" tone="gold">
          This role asks for more experience than most graduates have.
        </IconLine>
      )}
      {!role.hasProfileSkills && (
        <Button
          variant="link"
          label="Add your CV to compare skills"
          onPress={() => router.dismissTo('/cv')}
        />
      )}
    </SkillMatchCard>
  );
}
