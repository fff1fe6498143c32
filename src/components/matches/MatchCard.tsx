import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/format';
import { getScoreBand } from '@/utils/score';

import { MatchRing } from './MatchRing';

type RoleDetail = Schemas['RoleDetailResponse'];

function describeSkillMatch({ hasProfileSkills, matchedSkills, missingSkills }: RoleDetail): string {
  const skillCount = matchedSkills.length + missingSkills.length;
  if (!hasProfileSkills) return 'Based on your target role';
  if (skillCount === 0) return 'Based on your target role, as the advert names no skills';
  return `You have ${matchedSkills.length} of ${formatCount(skillCount, 'skill')} asked for`;
}

function SkillBadges({ role }: { role: RoleDetail }) {
  const { hasProfileSkills, matchedSkills, missingSkills } = role;
  if (matchedSkills.length + missingSkills.length === 0) return null;
  // Before a CV, a skill is neither held nor missing.
  const missingStyle = hasProfileSkills
    ? ({ tone: 'gold', icon: 'add' } as const)
    : ({ tone: 'muted' } as const);
  const label = hasProfileSkills
    ? `You have: ${matchedSkills.join(', ') || 'none'}. Missing: ${missingSkills.join(', ') || 'none'}.`
    : `Asks for: ${missingSkills.join(', ')}.`;
  return (
    <Row accessible role="group" aria-label={label} gap="sm" isWrapping>
      {matchedSkills.map((skill) => (
        <Badge key={skill} label={skill} tone="green" icon="checkmark" />
      ))}
      {missingSkills.map((skill) => (
        <Badge key={skill} label={skill} {...missingStyle} />
      ))}
    </Row>
  );
}

export function MatchCard({ role }: { role: RoleDetail }) {
  return (
    <Card>
      <Row>
        <MatchRing percent={role.matchPct} size={60} />
        <Column gap="none" isFlexible>
          <Text variant="label">{getScoreBand(role.matchPct).label} match</Text>
          <Text variant="small" tone="muted">
            {describeSkillMatch(role)}
          </Text>
        </Column>
      </Row>
      <SkillBadges role={role} />
      {role.isForExperienced && (
        <IconLine icon="alert-circle" tone="gold">
          This role asks for more experience than most graduates have.
        </IconLine>
      )}
      {!role.hasProfileSkills && (
        <Button variant="link" label="Add your CV to compare skills" onPress={() => router.navigate('/cv')} />
      )}
    </Card>
  );
}
