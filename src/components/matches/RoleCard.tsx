import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { getSponsorBadgeLabel, SponsorBadge } from '@/components/sponsors/SponsorBadge';
import { Card } from '@/components/ui/Card';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useMayNeedSponsor } from '@/stores/session';

import { formatRoleTiming, listRoleNotices } from './labels';
import { MatchRing } from './MatchRing';

export function RoleCard({ role }: { role: Schemas['RoleResponse'] }) {
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 6 : 3;
  const timing = formatRoleTiming(role);
  const notices = useMayNeedSponsor() ? listRoleNotices(role) : [];
  const matchRing = <MatchRing percent={role.matchPct} size={52} />;
  const spokenParts = [
    role.title,
    role.company,
    role.location,
    `${role.matchPct}% match`,
    `Sponsor check: ${getSponsorBadgeLabel(role.sponsorStatus, role.isBRated)}`,
    role.salary,
    ...notices.map((notice) => notice.label),
    timing,
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/roles/${role.id}`)}
    >
      <Card testID="role-card">
        <Row>
          {!isNarrow && !isLargeText && <CompanyAvatar name={role.company} />}
          <Column gap="none" isFlexible>
            <Text variant="label" numberOfLines={lineCount}>
              {role.title}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={lineCount}>
              {role.company} · {role.location}
            </Text>
          </Column>
          {!isLargeText && matchRing}
        </Row>
        <Row gap="sm" isWrapping>
          {isLargeText && matchRing}
          <SponsorBadge status={role.sponsorStatus} isBRated={role.isBRated} />
          {role.salary && (
            <Text variant="small" numberOfLines={isLargeText ? lineCount : 1} style={styles.salary}>
              {role.salary}
            </Text>
          )}
          <Text variant="caption" tone="muted" style={styles.timing}>
            {timing}
          </Text>
        </Row>
        {notices.length > 0 && (
          <Row gap="sm" justify="space-between" isWrapping>
            {notices.map(({ label, tone }) => (
              <Text key={label} variant="caption" tone={tone}>
                {label}
              </Text>
            ))}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ salary: { flexShrink: 1 }, timing: { marginLeft: 'auto' } });
