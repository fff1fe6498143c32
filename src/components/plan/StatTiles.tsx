import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Plan } from '@/api/plan';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import { spacing, type Tone } from '@/constants/theme';
import { formatChange } from '@/utils/format';

const MIN_TILE_WIDTH = 80;

type StatTileProps = { icon: IconName; tone: Tone; value: string | number; label: string };

function StatTile({ icon, tone, value, label }: StatTileProps) {
  return (
    <WrappingColumn minWidth={MIN_TILE_WIDTH}>
      <Touchable
        label={`${label}: ${value}. Open your progress`}
        onPress={() => router.navigate('/progress')}
        style={styles.tile}
      >
        <Card style={styles.card}>
          <Row gap="xs" isWrapping>
            <Icon name={icon} tone={tone} size={17} isInline />
            <Text variant="subheading">{value}</Text>
          </Row>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Card>
      </Touchable>
    </WrappingColumn>
  );
}

export function StatTiles({ plan }: { plan: Plan }) {
  const { streak, tasksDoneThisWeek, cvScore, cvScoreChange } = plan;
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <StatTile icon="flame" tone="gold" value={streak} label="Day streak" />
      <StatTile icon="checkmark-done" tone="green" value={tasksDoneThisWeek} label="This week" />
      <StatTile
        icon={cvScoreChange !== null && cvScoreChange < 0 ? 'trending-down' : 'trending-up'}
        tone="accent"
        value={cvScoreChange === null ? (cvScore ?? '–') : formatChange(cvScoreChange)}
        label={cvScoreChange === null ? 'CV score' : 'CV change'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md, paddingRight: spacing.xs },
});
