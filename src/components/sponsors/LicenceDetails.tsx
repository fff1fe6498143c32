import type { Sponsor } from '@/api/sponsors';
import { Card } from '@/components/ui/Card';
import { CompanyHeading } from '@/components/ui/CompanyHeading';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRegisterInfo } from '@/queries/sponsorRegister';
import { formatDate } from '@/utils/format';

import { formatSponsorLocation, STANDING_EXPLANATIONS } from './labels';
import { LicenceRatingBadge, RouteBadges } from './LicenceBadges';

export function LicenceDetails({ sponsor }: { sponsor: Sponsor }) {
  const register = useRegisterInfo();
  const canSponsor = sponsor.standing === 'licensed';
  return (
    <>
      <CompanyHeading company={sponsor.name} title={sponsor.name} subtitle={formatSponsorLocation(sponsor)} />
      <Card>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="label" role="heading" aria-level={2}>
            Sponsor licence
          </Text>
          <LicenceRatingBadge sponsor={sponsor} />
        </Row>
        <IconLine icon={canSponsor ? 'checkmark-circle' : 'warning'} tone={canSponsor ? 'green' : 'gold'}>
          {STANDING_EXPLANATIONS[sponsor.standing]}
        </IconLine>
        <Row gap="sm" isWrapping>
          <RouteBadges routes={sponsor.routes} />
        </Row>
        {register && (
          <Text variant="caption" tone="muted">
            Home Office register of {formatDate(register.publishedOn)}. Open Government Licence v3.0.
          </Text>
        )}
      </Card>
    </>
  );
}
