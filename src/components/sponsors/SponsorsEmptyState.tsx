import type { SponsorFilters } from '@/api/sponsors';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRegisterInfo } from '@/queries/sponsorRegister';

type SponsorsEmptyStateProps = {
  filters: SponsorFilters;
  onChange: (filters: SponsorFilters) => void;
  onRetry: () => void;
};

export function SponsorsEmptyState({ filters, onChange, onRetry }: SponsorsEmptyStateProps) {
  const hasFilters = filters.town !== '' || filters.route !== '';
  const isRegisterMissing = useRegisterInfo() === null || (!hasFilters && filters.q === '');
  if (isRegisterMissing) {
    return (
      <EmptyState
        icon="shield-outline"
        title="The register isn't available"
        message="Until the Home Office list of licensed sponsors has loaded, sponsor checks show Unknown."
      >
        <Button variant="secondary" icon="refresh" label="Check again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No sponsors found"
      message={
        hasFilters
          ? 'The register lists where a licence is held, which is often the head office. Try without the filters.'
          : 'Employers are listed under their legal name, which is often in the footer of their website.'
      }
    >
      <Button
        variant="secondary"
        label={hasFilters ? 'Clear filters' : 'Show all sponsors'}
        onPress={() => onChange({ q: hasFilters ? filters.q : '', town: '', route: '' })}
      />
    </EmptyState>
  );
}
