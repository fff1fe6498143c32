import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Column, Row } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import {
  chooseAnswer,
  isAnswered,
  setQuestionTimerRunning,
  showQuestion,
  type TestDraft,
} from '@/stores/testDrafts';
import { formatDuration } from '@/utils/format';

import { QuestionOverview } from './QuestionOverview';
import { QuestionView } from './QuestionView';

const URGENT_SECONDS_LEFT = 60;

const LEAVE_CONFIRMATION = {
  title: 'Leave this test?',
  message: 'Your answers are saved, but the clock keeps running. You can resume until the time runs out.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
};

function Countdown({ deadlineMs }: { deadlineMs: number }) {
  const secondsLeft = useSecondsLeft(deadlineMs);
  const isUrgent = secondsLeft <= URGENT_SECONDS_LEFT;
  const time = formatDuration(secondsLeft);
  return (
    <View accessible role="timer" aria-label={`${time} left`}>
      <Badge label={time} icon={isUrgent ? 'alarm' : 'time'} tone={isUrgent ? 'red' : 'gold'} />
    </View>
  );
}

export function RunningTest({ draft }: { draft: TestDraft }) {
  const { id: testId, type, items } = draft.session;
  const { questionIndex } = draft;
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const [areInstructionsOpen, setAreInstructionsOpen] = useState(false);
  useLeaveConfirmation(true, LEAVE_CONFIRMATION);

  useEffect(() => {
    setQuestionTimerRunning(testId, true);
    return () => setQuestionTimerRunning(testId, false);
  }, [testId]);

  const item = items[questionIndex];
  const answer = draft.answers[questionIndex];
  if (!item || !answer) return null;

  const title = `Question ${questionIndex + 1} of ${items.length}`;
  const hasAnswer = isAnswered(draft, answer);
  const isLast = questionIndex === items.length - 1;
  const startsSection = item.instructions !== items[questionIndex - 1]?.instructions;
  const advance = () => (isLast ? setIsOverviewOpen(true) : showQuestion(testId, questionIndex + 1));

  return (
    <Screen
      title={title}
      exit="close"
      action={<Countdown deadlineMs={draft.deadlineMs} />}
      // Statements on one passage keep the scroll position, so that the reader stays at the options.
      contentKey={item.stimulus?.kind === 'passage' ? item.stimulus.text : item.id}
      toolbar={
        <Row gap="none" style={styles.toolbar}>
          <Column isFlexible style={styles.progress}>
            <ProgressBar label={title} fraction={(questionIndex + 1) / items.length} />
          </Column>
          <IconButton
            icon="help-circle-outline"
            label="Instructions"
            tone="muted"
            onPress={() => setAreInstructionsOpen(true)}
          />
          <IconButton
            icon="grid-outline"
            label="All questions"
            tone="muted"
            onPress={() => setIsOverviewOpen(true)}
          />
        </Row>
      }
      footer={
        <Row gap="sm" isWrapping>
          {questionIndex > 0 && (
            <IconButton
              icon="arrow-back"
              label="Previous question"
              isFilled
              onPress={() => showQuestion(testId, questionIndex - 1)}
            />
          )}
          <Button
            label="Skip"
            variant="secondary"
            isDisabled={hasAnswer}
            onPress={advance}
            style={styles.footerButton}
          />
          <Button
            label={isLast ? 'Review' : 'Next'}
            isDisabled={!hasAnswer}
            onPress={advance}
            style={styles.footerButton}
          />
        </Row>
      }
    >
      <KeepAwake />
      <OfflineBanner detail="Carry on: your answers will be sent when you reconnect." />
      {item.section && (
        <Row>
          <Badge label={item.section} />
        </Row>
      )}
      {startsSection && (
        <Text variant="small" tone="muted">
          {item.instructions}
        </Text>
      )}
      <QuestionView
        item={item}
        isSituational={type === 'sjt'}
        choice={answer}
        onChange={(choice) => chooseAnswer(testId, choice)}
      />
      {isOverviewOpen && <QuestionOverview draft={draft} onClose={() => setIsOverviewOpen(false)} />}
      {areInstructionsOpen && (
        <Sheet title={item.section ?? 'Instructions'} onClose={() => setAreInstructionsOpen(false)}>
          <Text tone="secondary">{item.instructions}</Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The icons' touch targets extend into the surrounding padding.
  toolbar: { marginTop: -spacing.md, marginBottom: -spacing.sm, marginRight: -spacing.sm },
  progress: { marginRight: spacing.sm },
  footerButton: { flexGrow: 1 },
});
