import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { InterviewMode, InterviewTurn } from '@/api/interviews';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconButton } from '@/components/ui/IconButton';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Row } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAnswerMode } from '@/hooks/useAnswerMode';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVoiceRecorder } from '@/hooks/useVoiceRecorder';
import { EMPTY_DRAFT, saveAnswerDraft, useAnswerDraft } from '@/stores/answerDrafts';
import { requestConfirmation } from '@/stores/dialog';
import { formatCount, formatNumber } from '@/utils/format';

import { MODE_OPTIONS } from './labels';
import { QuestionPrompt } from './QuestionPrompt';
import { RecordControls } from './RecordControls';
import { TranscriptCard } from './TranscriptCard';

export type AnswerSubmission = { answer: string; durationSeconds: number | null; mode: InterviewMode };

type AnswerScreenProps = {
  title: string;
  interviewId: string;
  turn: InterviewTurn;
  draftKey: string;
  initialMode: InterviewMode;
  submitLabel: string;
  /** The draft is removed when the promise resolves, and kept when it rejects. */
  onSubmit: (submission: AnswerSubmission) => Promise<unknown>;
  isSubmitting: boolean;
  errorMessage: string | null;
  toolbar?: ReactNode;
  /** Shown below the answer, except during a recording. */
  children?: ReactNode;
};

const MAX_ANSWER_LENGTH = 8000;

function validateAnswer(text: string): string | undefined {
  if (text.trim() === '') return 'Type your answer first.';
  if (text.length > MAX_ANSWER_LENGTH)
    return `Shorten your answer to ${formatNumber(MAX_ANSWER_LENGTH)} characters.`;
  return undefined;
}

/** One question, answered by voice or text. The draft is stored on the device as it changes. */
export function AnswerScreen(props: AnswerScreenProps) {
  const { title, interviewId, turn, draftKey, submitLabel, isSubmitting, errorMessage } = props;
  const isOnline = useIsOnline();
  const draft = useAnswerDraft(draftKey);
  const { mode, notice, selectMode, reportMicrophoneError } = useAnswerMode(props.initialMode);
  const [validationError, setValidationError] = useState<string>();
  const [hasEdited, setHasEdited] = useState(false);
  const recorder = useVoiceRecorder({
    interviewId,
    draft,
    onDraftChange: (nextDraft) => saveAnswerDraft(draftKey, nextDraft),
    onMicrophoneError: reportMicrophoneError,
  });
  const isRecorderBusy = recorder.status !== 'idle';
  const isRecorderVisible = isRecorderBusy || (mode === 'voice' && draft.text === '' && !hasEdited);

  function changeMode(nextMode: InterviewMode): void {
    if (nextMode === mode) return;
    recorder.stop();
    setHasEdited(false);
    selectMode(nextMode);
  }

  function changeText(text: string): void {
    setHasEdited(true);
    setValidationError(undefined);
    saveAnswerDraft(draftKey, { ...draft, text });
  }

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Start this answer again?',
      message: 'This clears your transcript.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    saveAnswerDraft(draftKey, EMPTY_DRAFT);
    setHasEdited(false);
  }

  function submitAnswer(): void {
    const error = validateAnswer(draft.text);
    setValidationError(error);
    if (error) return;
    props
      .onSubmit({ answer: draft.text, durationSeconds: Math.ceil(draft.spokenSeconds) || null, mode })
      .then(
        () => saveAnswerDraft(draftKey, EMPTY_DRAFT),
        // The failure arrives as `errorMessage`.
        () => undefined,
      );
  }

  const footer = isRecorderVisible ? (
    <RecordControls recorder={recorder} isDisabled={!isOnline} />
  ) : (
    <>
      {errorMessage && <Banner tone="red" message={errorMessage} />}
      <Row isWrapping>
        {mode === 'voice' && isOnline && !isSubmitting && (
          <>
            <IconButton icon="refresh" label="Start this answer again" isFilled onPress={confirmRestart} />
            <IconButton icon="mic" label="Record more" tone="accent" isFilled onPress={recorder.start} />
          </>
        )}
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submitAnswer}
          style={styles.submitButton}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={title}
      exit="close"
      action={<ChipGroup label="Answer by" options={MODE_OPTIONS} value={mode} onChange={changeMode} />}
      toolbar={props.toolbar}
      footer={footer}
      isFooterEssential={isRecorderVisible}
    >
      <OfflineBanner detail="What you type is saved on this device." />
      {notice && <Banner icon="mic-off" message={notice} />}
      {/* Auto-lock would send the app to the background, which ends the recording. */}
      {isRecorderBusy && <KeepAwake />}
      <QuestionPrompt turn={turn} isRecording={isRecorderBusy} />
      <ErrorBanner error={mode === 'voice' ? recorder.error : null} />
      {isRecorderVisible ? (
        <TranscriptCard recorder={recorder} />
      ) : (
        <TextField
          label="Your answer"
          isLabelHidden
          placeholder="Answer as you would say it in the room."
          multiline
          value={draft.text}
          onChangeText={changeText}
          editable={!isSubmitting}
          error={validationError}
          hint={
            draft.spokenSeconds > 0
              ? 'Correct anything we misheard before you send it.'
              : formatCount(draft.text.split(/\s+/).filter(Boolean).length, 'word')
          }
          style={styles.input}
        />
      )}
      {!isRecorderBusy && props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { flexGrow: 1, flexShrink: 1 },
  input: { minHeight: 200, maxHeight: 260 },
});
