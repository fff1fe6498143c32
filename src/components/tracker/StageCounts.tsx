import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TrackedApplication } from '@/utils/tracker/application';

import { STATUS_STYLES } from './labels';

const STAGES = ['saved', 'applied', 'interviewing', 'offer'] as const;

export function StageCounts({ applications }: { applications: TrackedApplication[] }) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="sm" justify="space-around" isWrapping>
        {STAGES.map((stage) => (
          <Column key={stage} accessible gap="xs" align="center" style={isLargeText && styles.fullWidthStage}>
            <Text variant="heading" tone={STATUS_STYLES[stage].tone}>
              {applications.filter(({ status }) => status === stage).length}
            </Text>
            <Text variant="caption" tone="muted">
              {STATUS_STYLES[stage].label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidthStage: { width: '100%', flexDirection: 'row-reverse', justifyContent: 'space-between' },
});
