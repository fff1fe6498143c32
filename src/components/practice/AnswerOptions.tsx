import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { TestChoice } from '@/stores/testDrafts';

const OPTION_LETTERS = 'ABCDE';

type OptionsProps = { options: string[]; choice: TestChoice; onChange: (choice: TestChoice) => void };

export function SingleChoiceOptions({ options, choice, onChange }: OptionsProps) {
  return (
    <Column role="radiogroup" aria-label="Answers">
      {options.map((option, index) => {
        const isSelected = choice.answerIndex === index;
        return (
          <Touchable
            key={option}
            role="radio"
            label={option}
            aria-checked={isSelected}
            haptic="choice"
            onPress={() => onChange({ answerIndex: index, leastIndex: null })}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={[styles.letter, isSelected && styles.selectedLetter]}>
              <Text variant="label" allowFontScaling={false} style={isSelected && styles.selectedLetterText}>
                {OPTION_LETTERS[index]}
              </Text>
            </View>
            <Text style={styles.optionText}>{option}</Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

/** Each action can be marked the most or the least effective. Marking it one way clears the other. */
export function MostAndLeastOptions({ options, choice, onChange }: OptionsProps) {
  const { answerIndex, leastIndex } = choice;
  return options.map((option, index) => (
    <Card key={option} style={[styles.action, [answerIndex, leastIndex].includes(index) && styles.selected]}>
      <Text>{option}</Text>
      <Row role="radiogroup" aria-label={option} gap="sm" isWrapping>
        <Chip
          role="radio"
          label="Most"
          icon={answerIndex === index ? 'thumbs-up' : 'thumbs-up-outline'}
          iconTone={answerIndex === index ? 'green' : 'muted'}
          isSelected={answerIndex === index}
          onPress={() =>
            onChange({ answerIndex: index, leastIndex: leastIndex === index ? null : leastIndex })
          }
        />
        <Chip
          role="radio"
          label="Least"
          icon={leastIndex === index ? 'thumbs-down' : 'thumbs-down-outline'}
          iconTone={leastIndex === index ? 'red' : 'muted'}
          isSelected={leastIndex === index}
          onPress={() =>
            onChange({ answerIndex: answerIndex === index ? null : answerIndex, leastIndex: index })
          }
        />
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  option: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.row,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  letter: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  selectedLetter: { backgroundColor: colors.accent },
  selectedLetterText: { color: colors.background },
  optionText: { flex: 1 },
  action: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
