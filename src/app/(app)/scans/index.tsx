import { router } from 'expo-router';

import type { CvScan } from '@/api/cv';
import { BandedScoreRing } from '@/components/ui/BandedScoreRing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedListScreen } from '@/components/ui/PagedListScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useScans } from '@/queries/cv';
import { formatDate } from '@/utils/format';

function ScanRow({ scan }: { scan: CvScan }) {
  const { score, document, createdAt } = scan;
  const scoreLabel = `Score ${score} out of 100`;
  return (
    <ListRow
      score={<BandedScoreRing label={scoreLabel} score={score} />}
      title={document.fileName}
      subtitle={formatDate(createdAt)}
      isTruncated
      label={`${document.fileName}, ${formatDate(createdAt)}, ${scoreLabel}`}
      onPress={() => router.navigate(`/scans/${scan.id}`)}
    />
  );
}

export default function ScansScreen() {
  return (
    <PagedListScreen
      title="All scans"
      exit="back"
      query={useScans()}
      skeleton={<Skeleton shapes={['row', 'row', 'row']} />}
      empty={
        <EmptyState
          icon="document-text"
          title="No scans yet"
          message="Each CV you upload is listed here with its score."
        >
          <Button label="Go to your CV" onPress={() => router.dismissTo('/cv')} />
        </EmptyState>
      }
      list={{ keyExtractor: (scan) => scan.id, renderItem: ({ item }) => <ScanRow scan={item} /> }}
    />
  );
}
