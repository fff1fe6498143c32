import { StyleSheet } from 'react-native';

import type { CvFix } from '@/api/cv';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';
import { useSetFixDone } from '@/queries/cv';

import { FixAdvice } from './FixAdvice';
import { SECTION_TITLES } from './sections';

const MIN_HIGH_IMPACT = 8;
const MIN_MEDIUM_IMPACT = 5;

function getImpactTone(impact: number): Tone {
  if (impact >= MIN_HIGH_IMPACT) return 'pink';
  return impact >= MIN_MEDIUM_IMPACT ? 'gold' : 'blue';
}

export function FixCard({ fix, isHighlighted }: { fix: CvFix; isHighlighted?: boolean }) {
  const setDone = useSetFixDone(fix.id);
  const isDone = setDone.isPending ? setDone.variables : fix.done;
  return (
    <Card testID="cv-fix" variant={isHighlighted && !isDone ? 'highlight' : 'default'}>
      <Row gap="sm" style={styles.header}>
        <Row gap="sm" isFlexible isWrapping>
          <Badge icon="flash" label={`Impact ${fix.impact}`} tone={getImpactTone(fix.impact)} />
          <Text variant="caption" tone="muted">
            {SECTION_TITLES[fix.section]}
          </Text>
        </Row>
        <Checkbox label={`Done: ${fix.text}`} isChecked={isDone} onChange={setDone.mutate} />
      </Row>
      <Text variant="label" tone={isDone ? 'muted' : 'primary'} style={isDone && styles.doneTitle}>
        {fix.text}
      </Text>
      {!isDone && <FixAdvice fix={fix} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding inside the checkbox's touch target.
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  doneTitle: { textDecorationLine: 'line-through' },
});
