import type { MatchFilters } from '@/api/roles';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { LocationFilter } from '@/components/ui/LocationFilter';
import { SearchField } from '@/components/ui/SearchField';

const SUGGESTED_LOCATIONS = ['London', 'Manchester', 'Birmingham', 'Leeds', 'Bristol', 'Edinburgh', 'Remote'];

type MatchFilterBarProps = { filters: MatchFilters; onChange: (filters: MatchFilters) => void };

export function MatchFilterBar({ filters, onChange }: MatchFilterBarProps) {
  return (
    <>
      <SearchField
        label="Job title, skill or company"
        value={filters.q}
        onChangeText={(q) => onChange({ ...filters, q })}
      />
      <Row gap="sm" isWrapping lineGap="none">
        <Chip
          role="checkbox"
          label="Sponsors only"
          icon={filters.sponsorsOnly ? 'checkmark' : undefined}
          isSelected={filters.sponsorsOnly}
          onPress={() => onChange({ ...filters, sponsorsOnly: !filters.sponsorsOnly })}
        />
        <LocationFilter
          emptyLabel="Anywhere"
          suggestions={SUGGESTED_LOCATIONS}
          value={filters.location}
          onChange={(location) => onChange({ ...filters, location })}
        />
      </Row>
    </>
  );
}
