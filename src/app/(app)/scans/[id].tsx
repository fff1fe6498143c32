import { useLocalSearchParams } from 'expo-router';

import { ScanResult, ScanSkeleton } from '@/components/cv/ScanResult';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDeleteScan, useScan } from '@/queries/cv';
import { requestConfirmation } from '@/stores/dialog';
import { formatDate } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';

export default function ScanScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const scanQuery = useScan(id);
  const deletion = useDeleteScan();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this scan?',
      message:
        "Its score, fixes and the CV's text will be removed. It still counts towards this month's scans.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id, { onSuccess: navigateBack });
  }

  return (
    <Screen
      title={scanQuery.data ? `Scan of ${formatDate(scanQuery.data.createdAt)}` : 'CV scan'}
      exit="back"
    >
      <QueryState query={scanQuery} skeleton={<ScanSkeleton />}>
        {(scan) => (
          <>
            <ScanResult scan={scan} />
            <Button
              variant="destructive"
              label="Delete scan"
              isLoading={deletion.isPending}
              onPress={confirmDeletion}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
