import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { AptitudeType, TestScore } from '@/api/aptitude';
import { BandedScoreRing } from '@/components/ui/BandedScoreRing';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { PagedListScreen } from '@/components/ui/PagedListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TrendChart } from '@/components/ui/TrendChart';
import { APTITUDE_TYPES } from '@/constants/aptitude';
import { spacing } from '@/constants/theme';
import { useTestHistory } from '@/queries/aptitude';
import { formatDate, formatDuration } from '@/utils/format';

import { TestSetup } from './TestSetup';

const TREND_TEST_COUNT = 10;
const TREND_MIN_RANGE = 40;

function HistoryRow({ test }: { test: TestScore }) {
  const details = [
    formatDate(test.startedAt),
    `took ${formatDuration(test.secondsUsed)}`,
    test.hasExtraTime && 'extra time',
    test.isLate && 'sent late',
  ];
  return (
    <ListRow
      score={<BandedScoreRing label={`${test.percentage}%`} score={test.percentage} unit="%" />}
      title={`${test.correct} out of ${test.questions}`}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/tests/${test.id}`)}
    />
  );
}

export function PracticeOverview({ type }: { type: AptitudeType }) {
  const historyQuery = useTestHistory(type);
  const recentScores = (historyQuery.data ?? [])
    .slice(0, TREND_TEST_COUNT)
    .map((test) => test.percentage)
    .reverse();

  return (
    <PagedListScreen
      title={`${APTITUDE_TYPES[type].label} test`}
      exit="back"
      query={historyQuery}
      isSection
      skeleton={<Skeleton shapes={['row', 'row']} />}
      empty={<Text tone="muted">Finish a test to see your score here, with every answer explained.</Text>}
      list={{
        keyExtractor: (test) => test.id,
        renderItem: ({ item }) => <HistoryRow test={item} />,
        ListHeaderComponent: (
          <Column style={styles.header}>
            <TestSetup type={type} />
            <SectionHeading title="History" />
            {recentScores.length > 1 && (
              <Card>
                <Text variant="label">Your last {recentScores.length} scores</Text>
                <TrendChart label="Recent percentages" values={recentScores} minRange={TREND_MIN_RANGE} />
              </Card>
            )}
          </Column>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
