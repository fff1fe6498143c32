import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { AptitudeType, TestTypeSummary } from '@/api/aptitude';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { APTITUDE_TYPES, isAptitudeType } from '@/constants/aptitude';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTestSummaries } from '@/queries/aptitude';
import { useAllowance } from '@/queries/usage';

function describeStatus({ unfinishedTest, bestPercentage }: TestTypeSummary): string {
  if (unfinishedTest) return 'Resume';
  return bestPercentage === null ? 'New' : `Best ${bestPercentage}%`;
}

function TypeTile({ type, summary }: { type: AptitudeType; summary?: TestTypeSummary }) {
  const { label, icon, tone } = APTITUDE_TYPES[type];
  const isLargeText = useIsLargeText();
  const status = summary && describeStatus(summary);
  return (
    <Touchable
      label={status ? `${label}, ${status}` : label}
      onPress={() => router.navigate(`/practice/${type}`)}
      style={[styles.tile, isLargeText && styles.fullWidthTile]}
    >
      <Card style={styles.card}>
        <Row justify="space-between" gap="xs">
          <IconDisc icon={icon} tone={tone} />
          <Text variant="caption" tone={summary?.unfinishedTest ? 'accent' : 'muted'} style={styles.status}>
            {status}
          </Text>
        </Row>
        <Text variant="label">{label}</Text>
      </Card>
    </Touchable>
  );
}

export function AptitudeGrid() {
  const { data: summaries } = useTestSummaries();
  const allowance = useAllowance('tests');
  return (
    <>
      <SectionHeading
        title="Aptitude tests"
        trailing={
          allowance && (
            <Text variant="small" tone="accent">
              {allowance.remainingCount} of {allowance.limit} left
            </Text>
          )
        }
      />
      <Row isWrapping align="stretch">
        {Object.keys(APTITUDE_TYPES)
          .filter(isAptitudeType)
          .map((type) => (
            <TypeTile key={type} type={type} summary={summaries?.find((summary) => summary.type === type)} />
          ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  fullWidthTile: { flexBasis: '100%' },
  card: { flexGrow: 1, gap: 6, padding: 14 },
  status: { flexShrink: 1, textAlign: 'right' },
});
