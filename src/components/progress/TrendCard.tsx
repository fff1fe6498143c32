import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { ChangeBadge } from '@/components/ui/ChangeBadge';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TrendChart } from '@/components/ui/TrendChart';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import { sizes, spacing, type Tone } from '@/constants/theme';
import { formatDate } from '@/utils/format';

type TrendCardProps = {
  title: string;
  icon: IconName;
  tone: Tone;
  points: Schemas['ProgressPointResponse'][];
  /** Follows the latest value, such as "%" or " out of 5". */
  unit: string;
  minRange: number;
  /** How to get a first result, and where. */
  start: { message: string; onPress: () => void };
  onOpenHistory: () => void;
};

export function TrendCard({
  title,
  icon,
  tone,
  points,
  unit,
  minRange,
  start,
  onOpenHistory,
}: TrendCardProps) {
  const [first] = points;
  const latest = points.at(-1);
  const disc = <IconDisc icon={icon} tone={tone} />;
  if (!first || !latest) {
    return <ListRow leading={disc} title={title} subtitle={start.message} onPress={start.onPress} />;
  }

  return (
    <Card>
      <Row isWrapping>
        {disc}
        <WrappingColumn gap="none" minWidth={90}>
          <Text variant="small" tone="muted">
            {title}
          </Text>
          <Text variant="subheading">{`${latest.value}${unit}`}</Text>
        </WrappingColumn>
        {points.length > 1 && <ChangeBadge change={latest.value - first.value} />}
      </Row>
      {points.length > 1 && (
        <TrendChart label={title} values={points.map(({ value }) => value)} minRange={minRange} tone={tone} />
      )}
      <Row justify="space-between" isWrapping lineGap="none" style={styles.footer}>
        <Text variant="caption" tone="muted" style={styles.caption}>
          {points.length > 1
            ? `${points.length} results since ${formatDate(first.at, 'MMM')}`
            : 'One result so far'}
        </Text>
        <Touchable label={`${title}: see history`} onPress={onOpenHistory} style={styles.link}>
          <Text variant="chip" tone="accent">
            History
          </Text>
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding inside the link's touch target.
  footer: { marginVertical: -spacing.md },
  caption: { flexShrink: 1 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
