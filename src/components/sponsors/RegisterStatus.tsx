import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { useRegisterInfo, useSavedRegisterSync, type SavedCopyStatus } from '@/queries/sponsorRegister';
import { formatCount, formatDate, formatNumber } from '@/utils/format';

const SAVED_COPY_LABELS: Record<SavedCopyStatus, string | undefined> = {
  saved: 'saved for offline',
  saving: 'saving for offline…',
  failed: "couldn't save for offline",
  missing: undefined,
};

type RegisterStatusProps = {
  /** Undefined while the whole register is listed. */
  resultCount: number | undefined;
  hasMoreResults: boolean;
  /** The list still shows the results of an earlier query. */
  isSearching: boolean;
};

/** The result count, the register's date and the state of the offline copy, which it keeps current. */
export function RegisterStatus({ resultCount, hasMoreResults, isSearching }: RegisterStatusProps) {
  const register = useRegisterInfo();
  const { status, retry } = useSavedRegisterSync();
  if (!register) return null;

  const count =
    resultCount !== undefined && hasMoreResults
      ? `${formatNumber(resultCount)}+ organisations`
      : formatCount(resultCount ?? register.organisationCount, 'organisation');
  const parts = [
    isSearching ? 'Searching…' : count,
    `register of ${formatDate(register.publishedOn)}`,
    SAVED_COPY_LABELS[status],
  ];
  return (
    <>
      <Text variant="caption" tone="muted" aria-live="polite">
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {status === 'failed' && (
        <Button variant="link" icon="refresh" label="Save for offline" onPress={retry} />
      )}
      <OfflineBanner detail="Searching your saved copy." />
    </>
  );
}
