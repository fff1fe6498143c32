import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { UserFacingError } from '@/api/errorMessages';
import type { LiveTranscript } from '@/api/liveTranscription';
import type { AnswerDraft } from '@/stores/answerDrafts';
import { showToast } from '@/stores/toast';
import { calculateLevel, type PcmBuffer } from '@/utils/audio/pcm';
import { joinTexts, Recording } from '@/utils/audio/Recording';

import { useMicrophone } from './useMicrophone';

export const MAX_RECORDING_SECONDS = 180;
export const LEVEL_HISTORY_LENGTH = 36;

/** A call can take the microphone without any event; the audio just stops arriving. */
const AUDIO_TIMEOUT_MS = 3000;
const NOTHING_HEARD_MESSAGE = "We didn't hear anything. Check your microphone and try again.";
const INTERRUPTED_MESSAGE = "Recording stopped. We've kept what you said.";

type RecorderState = {
  status: 'idle' | 'recording' | 'transcribing';
  elapsedSeconds: number;
  /** Oldest first, each from 0 to 1. */
  levels: number[];
  /** Null when the socket is unavailable, so the text arrives only after the recording. */
  transcript: LiveTranscript | null;
  error: Error | null;
};

export type VoiceRecorder = RecorderState & { start: () => void; stop: () => void };

type RecorderOptions = {
  interviewId: string;
  /** Each recording is appended to the draft as it was when the recording started. */
  draft: AnswerDraft;
  onDraftChange: (draft: AnswerDraft) => void;
  onMicrophoneError: () => void;
};

/** `recording` is created by the first buffer, which gives the sample rate. */
type Capture = { initialDraft: AnswerDraft; recording?: Recording };

const INITIAL_STATE: RecorderState = {
  status: 'idle',
  elapsedSeconds: 0,
  levels: [],
  transcript: { finalText: '', partialText: '' },
  error: null,
};

export function useVoiceRecorder(options: RecorderOptions): VoiceRecorder {
  const { interviewId, draft, onDraftChange, onMicrophoneError } = options;
  const [state, setState] = useState(INITIAL_STATE);
  const captureRef = useRef<Capture>(null);
  const microphone = useMicrophone(handleBuffer);

  function saveText({ initialDraft, recording }: Capture, text: string): void {
    onDraftChange({
      text: joinTexts(initialDraft.text, text),
      spokenSeconds: initialDraft.spokenSeconds + (text && recording ? recording.durationSeconds : 0),
    });
  }

  function handleTranscript(capture: Capture, transcript: LiveTranscript | null): void {
    setState((current) => ({ ...current, transcript }));
    // Saved as it arrives, so that it survives the app being killed or a failed upload.
    if (transcript) saveText(capture, joinTexts(transcript.finalText, transcript.partialText));
  }

  function handleBuffer({ samples, sampleRate }: PcmBuffer): void {
    const capture = captureRef.current;
    if (!capture) return;
    capture.recording ??= new Recording(interviewId, sampleRate, (transcript) =>
      handleTranscript(capture, transcript),
    );
    capture.recording.addAudio(samples);
    const elapsedSeconds = capture.recording.durationSeconds;
    const level = calculateLevel(samples);
    setState((current) => ({
      ...current,
      elapsedSeconds,
      levels: [...current.levels, level].slice(-LEVEL_HISTORY_LENGTH),
    }));
  }

  function start(): void {
    if (captureRef.current) return;
    const capture = { initialDraft: draft };
    captureRef.current = capture;
    setState({ ...INITIAL_STATE, status: 'recording' });
    microphone.start().catch(() => {
      if (captureRef.current !== capture) return;
      captureRef.current = null;
      microphone.stop();
      setState(INITIAL_STATE);
      onMicrophoneError();
    });
  }

  async function transcribeCapture(capture: Capture): Promise<void> {
    const text = await capture.recording?.finish();
    saveText(capture, text ?? '');
    if (!text) throw new UserFacingError(NOTHING_HEARD_MESSAGE);
  }

  function finishCapture(): void {
    const capture = captureRef.current;
    if (!capture) return;
    captureRef.current = null;
    setState((current) => ({ ...current, status: 'transcribing' }));
    transcribeCapture(capture).then(
      () => setState(INITIAL_STATE),
      (error: Error) => setState({ ...INITIAL_STATE, error }),
    );
  }

  function stop(): void {
    microphone.stop();
    finishCapture();
  }

  const stopWithNotice = useEffectEvent((message: string) => {
    if (!captureRef.current) return;
    stop();
    showToast({ kind: 'info', message });
  });
  const finishOnUnmount = useEffectEvent(finishCapture);

  const { status, elapsedSeconds } = state;
  useEffect(() => {
    if (status !== 'recording' || elapsedSeconds === 0) return;
    if (elapsedSeconds >= MAX_RECORDING_SECONDS) return stopWithNotice('Recording stopped at 3 minutes.');
    const timeout = setTimeout(() => stopWithNotice(INTERRUPTED_MESSAGE), AUDIO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status, elapsedSeconds]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') stopWithNotice(INTERRUPTED_MESSAGE);
    });
    return () => {
      subscription.remove();
      finishOnUnmount();
    };
  }, []);

  return { ...state, start, stop };
}
