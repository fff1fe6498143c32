import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';

/** What the advert itself says about sponsorship, which a licence alone does not tell. */
export function SponsorshipEvidence({ role }: { role: Schemas['RoleDetailResponse'] }) {
  if (role.sponsorshipQuote) {
    const isRefused = role.sponsorshipStatement === 'refused';
    return (
      <Card variant="inset">
        <IconLine icon={isRefused ? 'close-circle' : 'checkmark-circle'} tone={isRefused ? 'red' : 'green'}>
          {isRefused ? 'The advert rules out sponsorship' : 'The advert offers sponsorship'}
        </IconLine>
        <Text variant="small" tone="secondary">
          “{role.sponsorshipQuote}”
        </Text>
      </Card>
    );
  }
  if (role.sponsorStatus !== 'licensed' || role.isBRated) return null;
  return (
    <IconLine icon="help-circle" tone="muted">
      We found no offer of sponsorship in the advert. A licence is not a promise, so ask the employer.
    </IconLine>
  );
}
