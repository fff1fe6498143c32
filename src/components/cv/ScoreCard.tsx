import { format, parseISO } from 'date-fns';

import type { CvScan } from '@/api/cv';
import { Card } from '@/components/ui/Card';
import { ChangeBadge } from '@/components/ui/ChangeBadge';
import { Row } from '@/components/ui/Layout';
import { ScoreSummary } from '@/components/ui/ScoreSummary';
import { Text } from '@/components/ui/Text';
import { TrendChart } from '@/components/ui/TrendChart';
import { formatCount, formatRelativeDay } from '@/utils/format';
import { getScoreBand } from '@/utils/score';

const HEADLINES = { Strong: 'Strong CV', Fair: 'Getting there', Weak: 'Needs work' } as const;

type ScoreCardProps = {
  scan: CvScan;
  /** The scans to chart, newest first. */
  history: CvScan[];
};

export function ScoreCard({ scan, history }: ScoreCardProps) {
  // Scores for different roles are not comparable.
  const comparableScans = history.filter(({ roleTitle }) => roleTitle === scan.roleTitle).reverse();
  const [oldestScan] = comparableScans;
  return (
    <Card>
      <ScoreSummary
        label={`CV score ${scan.score} out of 100`}
        fraction={scan.score / 100}
        valueText={String(scan.score)}
        caption="out of 100"
      >
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="subheading">{HEADLINES[getScoreBand(scan.score).label]}</Text>
          {scan.scoreChange !== null && <ChangeBadge change={scan.scoreChange} />}
        </Row>
        {oldestScan && comparableScans.length > 1 ? (
          <>
            <TrendChart
              label="CV score history"
              values={comparableScans.map(({ score }) => score)}
              minRange={20}
            />
            <Text variant="caption" tone="muted">
              {formatCount(comparableScans.length, 'scan')} since{' '}
              {format(parseISO(oldestScan.createdAt), 'd MMM')}
            </Text>
          </>
        ) : (
          <>
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {scan.document.fileName}
            </Text>
            <Text variant="caption" tone="muted">
              Scanned {formatRelativeDay(scan.createdAt)}
            </Text>
          </>
        )}
      </ScoreSummary>
    </Card>
  );
}
