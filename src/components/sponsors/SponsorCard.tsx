import type { SponsorResult } from '@/api/sponsors';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { formatOpenRoleCount, formatRoute, formatSponsorLocation, listRouteGroups } from './labels';
import { LicenceRatingBadge, RouteBadges } from './LicenceBadges';
import { openSponsor } from './navigation';

const MAX_ROUTE_BADGE_COUNT = 2;

const WARNINGS: Partial<Record<SponsorResult['standing'], string>> = {
  b_rated: "Can't sponsor new workers",
  not_found: 'No Skilled Worker licence',
};

export function SponsorCard({ sponsor }: { sponsor: SponsorResult }) {
  const isLargeText = useIsLargeText();
  const location = formatSponsorLocation(sponsor);
  const warning = WARNINGS[sponsor.standing];
  const openRoles = sponsor.openRoleCount > 0 && formatOpenRoleCount(sponsor.openRoleCount);
  const routeGroups = listRouteGroups(sponsor.routes);
  const hiddenRouteCount = routeGroups.length - MAX_ROUTE_BADGE_COUNT;
  const spokenParts = [
    sponsor.name,
    location,
    sponsor.typeRating,
    ...sponsor.routes.map(formatRoute),
    warning,
    openRoles,
  ];

  return (
    <Touchable label={spokenParts.filter(Boolean).join(', ')} onPress={() => openSponsor(sponsor)}>
      <Card testID="sponsor-card">
        <Row>
          {!isLargeText && <CompanyAvatar name={sponsor.name} />}
          <Column gap="none" isFlexible>
            <Text variant="label">{sponsor.name}</Text>
            <Text variant="small" tone="muted">
              {location}
            </Text>
          </Column>
        </Row>
        <Row gap="sm" isWrapping>
          <LicenceRatingBadge sponsor={sponsor} />
          <RouteBadges routes={routeGroups.slice(0, MAX_ROUTE_BADGE_COUNT)} />
          {hiddenRouteCount > 0 && <Badge label={`+${hiddenRouteCount} more`} tone="muted" />}
        </Row>
        {(warning || openRoles) && (
          <Row gap="sm" justify="space-between" isWrapping>
            {warning && (
              <Text variant="caption" tone="gold">
                {warning}
              </Text>
            )}
            {openRoles && (
              <Text variant="caption" tone="accent">
                {openRoles}
              </Text>
            )}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}
