import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, tones } from '@/constants/theme';
import { isAnswered, showQuestion, submitTestDraft, type TestDraft } from '@/stores/testDrafts';
import { formatCount } from '@/utils/format';

export function QuestionOverview({ draft, onClose }: { draft: TestDraft; onClose: () => void }) {
  const testId = draft.session.id;
  const answeredFlags = draft.answers.map((answer) => isAnswered(draft, answer));
  const unansweredCount = answeredFlags.filter((hasAnswer) => !hasAnswer).length;

  function openQuestion(index: number): void {
    showQuestion(testId, index);
    onClose();
  }

  return (
    <Sheet title="Your answers" onClose={onClose}>
      <Text tone="secondary">
        {unansweredCount === 0
          ? "You've answered every question."
          : `${formatCount(unansweredCount, 'question')} unanswered. A wrong answer costs no more than a blank.`}
      </Text>
      <Row gap="sm" isWrapping>
        {answeredFlags.map((hasAnswer, index) => (
          <Touchable
            key={index}
            label={`Question ${index + 1}, ${hasAnswer ? 'answered' : 'unanswered'}`}
            onPress={() => openQuestion(index)}
            style={[styles.cell, hasAnswer ? styles.answered : styles.unanswered]}
          >
            <Text variant="label">{index + 1}</Text>
            {hasAnswer && <Icon name="checkmark" size={14} tone="accent" />}
          </Touchable>
        ))}
      </Row>
      <Button label="Finish test" onPress={() => submitTestDraft(testId)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexBasis: '17%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inset,
    borderWidth: 1,
  },
  answered: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  unanswered: { borderColor: tones.muted, borderStyle: 'dashed' },
});
