import { StyleSheet } from 'react-native';

import type { TestResult } from '@/api/aptitude';
import { Card } from '@/components/ui/Card';
import { ChangeBadge } from '@/components/ui/ChangeBadge';
import { Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { ScoreSummary } from '@/components/ui/ScoreSummary';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDuration } from '@/utils/format';
import { getScoreBand } from '@/utils/score';

import { TimeChart } from './charts/TimeChart';

export function ScoreCard({ result }: { result: TestResult }) {
  const { correct, questions, percentage, percentageChange } = result;
  return (
    <Card variant="highlight">
      <ScoreSummary
        label={`${correct} out of ${questions} correct`}
        fraction={percentage / 100}
        valueText={`${correct}/${questions}`}
      >
        <Text variant="subheading">{result.isBest ? 'Your best yet' : `${percentage}% correct`}</Text>
        <Text variant="small" tone="muted">
          {formatCount(Math.round(result.secondsUsed / questions), 'second')} a question
        </Text>
        {percentageChange !== null && (
          <Row>
            <ChangeBadge change={percentageChange} suffix="% on last time" />
          </Row>
        )}
      </ScoreSummary>
    </Card>
  );
}

export function TimeCard({ result: { review } }: { result: TestResult }) {
  const longestSeconds = Math.max(...review.map(({ answer }) => answer.seconds));
  return (
    <Card style={styles.timeCard}>
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="label">Time per question</Text>
        <Text variant="caption" tone="muted">
          Longest {formatDuration(Math.round(longestSeconds))}
        </Text>
      </Row>
      <TimeChart review={review} />
    </Card>
  );
}

export function TopicsCard({ result }: { result: TestResult }) {
  return (
    <Card>
      <Text variant="label">Accuracy by topic</Text>
      {result.topics.map(({ id, label, correct, questions }) => (
        <Meter
          key={id}
          label={label}
          valueText={`${correct} of ${questions}`}
          fraction={correct / questions}
          tone={getScoreBand((100 * correct) / questions).tone}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ timeCard: { gap: 0 } });
