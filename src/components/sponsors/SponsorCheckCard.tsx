import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Sponsor } from '@/api/sponsors';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useSponsorCheck } from '@/queries/sponsors';
import { formatDate } from '@/utils/format';

import { formatRoute, SKILLED_WORKER_ROUTE, STANDING_EXPLANATIONS } from './labels';
import { openSponsor } from './navigation';
import { SponsorBadge } from './SponsorBadge';

type SponsorCheck = Schemas['SponsorCheckResponse'];

/** The register's evidence for an employer. `children` adds what an advert says. */
export function SponsorCheckCard({ company, children }: { company: string; children?: ReactNode }) {
  const { data: check, isFetching, isPaused, refetch } = useSponsorCheck(company);

  function renderEvidence(): ReactNode {
    if (check) return <CheckEvidence check={check} />;
    if (isFetching) return <Skeleton shapes={[sizes.touchTarget]} />;
    return (
      <>
        <Text variant="small" tone="secondary">
          {isPaused
            ? "You're offline. We'll check this employer when you reconnect."
            : STANDING_EXPLANATIONS.unknown}
        </Text>
        {!isPaused && <Button variant="link" icon="refresh" label="Check again" onPress={refetch} />}
      </>
    );
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="label" role="heading" aria-level={2}>
          Visa sponsorship
        </Text>
        {(check || !isFetching) && (
          <SponsorBadge status={check?.sponsorStatus ?? 'unknown'} isBRated={check?.isBRated} />
        )}
      </Row>
      {renderEvidence()}
      {children}
      {check?.registerDate && (
        <Text variant="caption" tone="muted">
          Home Office register of {formatDate(check.registerDate)}
        </Text>
      )}
    </Card>
  );
}

function CheckEvidence({ check }: { check: SponsorCheck }) {
  const caveat = getCaveat(check);
  return (
    <>
      <SponsorLinks sponsors={check.matches} />
      {caveat && (
        <IconLine
          icon={check.isBRated ? 'warning' : 'information-circle'}
          tone={check.isBRated ? 'gold' : 'muted'}
        >
          {caveat}
        </IconLine>
      )}
      {check.possibleMatches.length > 0 && (
        <Column gap="xs">
          <Text variant="chip">Possible matches</Text>
          <Text variant="small" tone="muted">
            Similar names on the register. They may be different organisations.
          </Text>
          <SponsorLinks sponsors={check.possibleMatches} />
        </Column>
      )}
    </>
  );
}

function getCaveat({ sponsorStatus, isBRated, matches }: SponsorCheck): string | undefined {
  if (isBRated) return STANDING_EXPLANATIONS.b_rated;
  if (sponsorStatus === 'licensed') return undefined;
  if (sponsorStatus === 'not_found' && matches.length === 0) {
    return "This name isn't on the register. The employer may hold a licence under another name, so ask them.";
  }
  return STANDING_EXPLANATIONS[sponsorStatus];
}

function SponsorLinks({ sponsors }: { sponsors: Sponsor[] }) {
  return sponsors.map((sponsor) => {
    const title = [sponsor.name, sponsor.town].filter(Boolean).join(', ');
    const routes = sponsor.routes.includes(SKILLED_WORKER_ROUTE) ? [SKILLED_WORKER_ROUTE] : sponsor.routes;
    const licence = [...routes.map(formatRoute), sponsor.typeRating].join(' · ');
    return (
      <Touchable
        key={title}
        label={`${title}, ${licence}`}
        onPress={() => openSponsor(sponsor)}
        style={styles.link}
      >
        <Column gap="none" isFlexible>
          <Text variant="small" tone="secondary">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {licence}
          </Text>
        </Column>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
