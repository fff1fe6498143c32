import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useState } from 'react';

import type { InterviewMode } from '@/api/interviews';
import { setPreferredMode } from '@/stores/answerMode';

const PERMISSION_NOTICE =
  "Gradlane can't use your microphone, so you can type your answers. To speak them, allow the microphone in your settings.";
const FAILURE_NOTICE =
  "We couldn't start your microphone, so you can type instead. Another app may be using it.";

/** The voice or text mode. Voice falls back to text, with a `notice`, when the microphone is unavailable. */
export function useAnswerMode(initialMode: InterviewMode) {
  const [{ mode, notice }, setState] = useState<{ mode: InterviewMode; notice?: string }>({
    mode: initialMode,
  });

  useEffect(() => {
    if (mode !== 'voice') return;
    void requestRecordingPermissionsAsync().then(({ granted }) => {
      if (!granted) setState({ mode: 'text', notice: PERMISSION_NOTICE });
    });
  }, [mode]);

  function selectMode(selectedMode: InterviewMode): void {
    setState({ mode: selectedMode });
    setPreferredMode(selectedMode);
  }

  function reportMicrophoneError(): void {
    setState({ mode: 'text', notice: FAILURE_NOTICE });
  }

  return { mode, notice, selectMode, reportMicrophoneError };
}
