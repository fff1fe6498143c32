import type { TestItem } from '@/api/aptitude';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { TestChoice } from '@/stores/testDrafts';

import { MostAndLeastOptions, SingleChoiceOptions } from './AnswerOptions';
import { Stimulus } from './Stimulus';

// At heading size, a longer question pushes the options off a small screen.
const LONG_STEM_LENGTH = 80;

type QuestionViewProps = {
  item: TestItem;
  isSituational: boolean;
  choice: TestChoice;
  onChange: (choice: TestChoice) => void;
};

export function QuestionView({ item, isSituational, ...optionProps }: QuestionViewProps) {
  if (isSituational) {
    return (
      <>
        <Card variant="highlight">
          <Text>{item.stem}</Text>
        </Card>
        <Text variant="subheading">Which action is the most effective, and which the least?</Text>
        <MostAndLeastOptions options={item.options} {...optionProps} />
      </>
    );
  }
  return (
    <>
      {item.stimulus && (
        <Card>
          <Stimulus stimulus={item.stimulus} />
        </Card>
      )}
      <Text variant={item.stem.length > LONG_STEM_LENGTH ? 'label' : 'subheading'}>{item.stem}</Text>
      <SingleChoiceOptions options={item.options} {...optionProps} />
    </>
  );
}
