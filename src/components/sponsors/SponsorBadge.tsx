import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';

type SponsorStatus = Schemas['SponsorStatus'];

const BADGES = {
  licensed: { label: 'Licensed', tone: 'green', icon: 'shield-checkmark' },
  bRated: { label: 'Licensed, B-rated', tone: 'gold', icon: 'warning' },
  not_found: { label: 'Not found', tone: 'muted', icon: 'remove-circle' },
  unknown: { label: 'Unknown', tone: 'muted', icon: 'help-circle' },
} as const;

export function getSponsorBadgeLabel(status: SponsorStatus, isBRated = false): string {
  return BADGES[isBRated ? 'bRated' : status].label;
}

export function SponsorBadge({ status, isBRated }: { status: SponsorStatus; isBRated?: boolean }) {
  return <Badge {...BADGES[isBRated ? 'bRated' : status]} />;
}
