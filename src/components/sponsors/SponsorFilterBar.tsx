import type { SponsorFilters } from '@/api/sponsors';
import { Row } from '@/components/ui/Layout';
import { LocationFilter } from '@/components/ui/LocationFilter';
import { SearchField } from '@/components/ui/SearchField';

import { RouteFilter } from './RouteFilter';

const SUGGESTED_TOWNS = ['London', 'Birmingham', 'Manchester', 'Glasgow', 'Leeds', 'Bristol', 'Edinburgh'];

type SponsorFilterBarProps = { filters: SponsorFilters; onChange: (filters: SponsorFilters) => void };

export function SponsorFilterBar({ filters, onChange }: SponsorFilterBarProps) {
  return (
    <>
      <SearchField
        label="Name or trading name"
        value={filters.q}
        onChangeText={(q) => onChange({ ...filters, q })}
      />
      <Row gap="sm" isWrapping lineGap="none">
        <LocationFilter
          emptyLabel="Any town"
          suggestions={SUGGESTED_TOWNS}
          value={filters.town}
          onChange={(town) => onChange({ ...filters, town })}
        />
        <RouteFilter value={filters.route} onChange={(route) => onChange({ ...filters, route })} />
      </Row>
    </>
  );
}
