import { useState } from 'react';

import type { CvScan } from '@/api/cv';
import { Banner } from '@/components/ui/Banner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Skeleton } from '@/components/ui/Skeleton';

import { AdvertMatchCard } from './AdvertMatchCard';
import { ExtractedText } from './ExtractedText';
import { FixList } from './FixList';
import { ScoreCard } from './ScoreCard';
import { SectionList } from './SectionList';
import { listRankedFixes } from './sections';

export function ScanSkeleton() {
  return <Skeleton shapes={[146, 40, 190, 130]} />;
}

export function ScanResult({ scan, history = [] }: { scan: CvScan; history?: CvScan[] }) {
  const [view, setView] = useState<'fixes' | 'sections' | 'text'>('fixes');
  const openFixCount = listRankedFixes(scan).filter((fix) => !fix.done).length;
  return (
    <>
      <ScoreCard scan={scan} history={history} />
      {!scan.isRoleKnown && (
        <Banner
          tone="blue"
          icon="information-circle"
          message={`We don't know “${scan.targetRole}” yet, so we scored this CV on general graduate skills.`}
        />
      )}
      {scan.advertMatch && <AdvertMatchCard match={scan.advertMatch} />}
      <ChipGroup
        label="Result view"
        options={[
          { value: 'fixes', label: `Fixes (${openFixCount})` },
          { value: 'sections', label: 'Sections' },
          { value: 'text', label: 'What we read' },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'fixes' && <FixList scan={scan} />}
      {view === 'sections' && <SectionList scan={scan} />}
      {view === 'text' && <ExtractedText scan={scan} />}
    </>
  );
}
