import { SponsorBadge } from '@/components/sponsors/SponsorBadge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSponsorCheck } from '@/queries/sponsors';

const TYPING_DELAY_MS = 500;

/** The sponsor badge for a company name that is being typed. */
export function CompanySponsorCheck({ company }: { company: string }) {
  const { data: check } = useSponsorCheck(useDebouncedValue(company.trim(), TYPING_DELAY_MS));
  if (!check) return null;
  return (
    <Row gap="sm" isWrapping>
      <SponsorBadge status={check.sponsorStatus} isBRated={check.isBRated} />
      <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
        {check.matches[0]?.name ?? 'Visa sponsor check'}
      </Text>
    </Row>
  );
}
