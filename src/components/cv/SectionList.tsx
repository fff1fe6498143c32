import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { CvScan } from '@/api/cv';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

import { SECTION_TITLES } from './sections';

const STATUS_BADGES = {
  ok: { label: 'OK', tone: 'green', icon: 'checkmark-circle' },
  weak: { label: 'Weak', tone: 'gold', icon: 'alert-circle' },
  missing: { label: 'Missing', tone: 'red', icon: 'close-circle' },
} as const;

export function SectionList({ scan }: { scan: CvScan }) {
  return scan.sections.map(({ name, status, score, fixes }) => (
    <Card key={name}>
      <Row gap="sm" isWrapping>
        <Text variant="label" role="heading" aria-level={2} style={styles.title}>
          {SECTION_TITLES[name]}
        </Text>
        <Text variant="small" tone="muted">
          {score}/100
        </Text>
        <Badge {...STATUS_BADGES[status]} />
      </Row>
      <ProgressBar
        label={`${SECTION_TITLES[name]} score`}
        fraction={score / 100}
        tone={STATUS_BADGES[status].tone}
      />
      {fixes.length > 0 && (
        <Column gap="none">
          {fixes.map((fix) => (
            <Touchable
              key={fix.id}
              label={fix.done ? `${fix.text}, done` : fix.text}
              onPress={() => router.navigate(`/fixes/${fix.id}`)}
            >
              <Row gap="sm" style={styles.fix}>
                <Text variant="small" tone={fix.done ? 'muted' : 'secondary'} style={styles.text}>
                  {fix.text}
                </Text>
                {fix.done ? (
                  <SelectionMark isSelected tone="green" />
                ) : (
                  <Icon name="chevron-forward" tone="muted" />
                )}
              </Row>
            </Touchable>
          ))}
        </Column>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  text: { flex: 1 },
  fix: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
