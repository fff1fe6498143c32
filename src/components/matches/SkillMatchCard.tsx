import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import { formatCount } from '@/utils/format';

import { MatchRing } from './MatchRing';

type SkillMatch = {
  matchedSkills: string[];
  missingSkills: string[];
  /** False before a CV, when a skill is neither held nor missing. */
  hasProfileSkills: boolean;
};

type SkillMatchCardProps = { title: string; percent: number; match: SkillMatch; children?: ReactNode };

function describeSkillMatch({ hasProfileSkills, matchedSkills, missingSkills }: SkillMatch): string {
  const skillCount = matchedSkills.length + missingSkills.length;
  if (!hasProfileSkills) return 'Based on your target role';
  if (skillCount === 0) return 'Based on your target role, as the advert names no skills';
  return `You have ${matchedSkills.length} of ${formatCount(skillCount, 'skill')} asked for`;
}

function SkillBadges({ hasProfileSkills, matchedSkills, missingSkills }: SkillMatch) {
  if (matchedSkills.length + missingSkills.length === 0) return null;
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

/** Compares the user's skills with those of an advert, whether listed in Matches or pasted with a CV. */
export function SkillMatchCard({ title, percent, match, children }: SkillMatchCardProps) {
  return (
    <Card>
      <Row isWrapping>
        <MatchRing percent={percent} size={60} />
        <WrappingColumn gap="none" minWidth={140}>
          <Text variant="label">{title}</Text>
          <Text variant="small" tone="muted">
            {describeSkillMatch(match)}
          </Text>
        </WrappingColumn>
      </Row>
      <SkillBadges {...match} />
      {children}
    </Card>
  );
}
