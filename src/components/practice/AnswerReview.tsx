import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MarkedAnswer } from '@/api/aptitude';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/utils/format';

import { Stimulus } from './Stimulus';

const STIMULUS_NAMES = { passage: 'passage', table: 'table', bar: 'chart', line: 'chart', pie: 'chart' };

function SingleChoiceOutcome({ marked: { question, answer, isCorrect } }: { marked: MarkedAnswer }) {
  return (
    <>
      <IconLine icon={isCorrect ? 'checkmark-circle' : 'close-circle'} tone={isCorrect ? 'green' : 'red'}>
        {answer.answerIndex === null
          ? "You didn't answer"
          : `${isCorrect ? 'Correct:' : 'You chose'} ${question.options[answer.answerIndex]}`}
      </IconLine>
      {!isCorrect && (
        <IconLine icon="checkmark-circle" tone="green">
          The answer is {question.options[question.answerIndex]}
        </IconLine>
      )}
    </>
  );
}

function describeRank({ answerIndex, leastIndex }: MarkedAnswer['answer' | 'question'], index: number) {
  if (index === answerIndex) return 'most effective';
  return index === leastIndex ? 'least effective' : null;
}

function SituationalOutcome({ marked: { question, answer } }: { marked: MarkedAnswer }) {
  return question.options.map((action, index) => {
    const rank = describeRank(question, index);
    const chosenRank = describeRank(answer, index);
    const isMatch = chosenRank === rank;
    return (
      <Column key={action} gap="xs">
        <Text variant="caption" tone={rank ? 'accent' : 'muted'}>
          {rank ? `The ${rank} action` : 'In between'}
        </Text>
        <Text variant="small">{action}</Text>
        <Text variant="small" tone="muted">
          {question.optionNotes[index]}
        </Text>
        {chosenRank && (
          <IconLine icon={isMatch ? 'checkmark-circle' : 'close-circle'} tone={isMatch ? 'green' : 'red'}>
            You chose this as {chosenRank}
          </IconLine>
        )}
      </Column>
    );
  });
}

export function AnswerReview({ marked, questionNumber }: { marked: MarkedAnswer; questionNumber: number }) {
  const { question, answer } = marked;
  const [isStimulusShown, setIsStimulusShown] = useState(false);
  const isSituational = question.leastIndex !== null;
  const mistake = !isSituational && answer.answerIndex !== null && question.optionNotes[answer.answerIndex];

  return (
    <Card>
      <Column gap="xs">
        <Text variant="label">
          {questionNumber}. {question.stem}
        </Text>
        <Text variant="caption" tone="muted">
          {question.topicLabel} · {formatCount(Math.round(answer.seconds), 'second')}
        </Text>
      </Column>
      {isSituational ? <SituationalOutcome marked={marked} /> : <SingleChoiceOutcome marked={marked} />}
      <Card variant="inset">
        <Text variant="small" tone="secondary">
          {mistake ? `${question.explanation} ${mistake}` : question.explanation}
        </Text>
      </Card>
      {question.stimulus && (
        <>
          {isStimulusShown && <Stimulus stimulus={question.stimulus} />}
          <Button
            variant="link"
            label={`${isStimulusShown ? 'Hide' : 'Show'} the ${STIMULUS_NAMES[question.stimulus.kind]}`}
            onPress={() => setIsStimulusShown(!isStimulusShown)}
            style={styles.toggle}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -spacing.sm } });
