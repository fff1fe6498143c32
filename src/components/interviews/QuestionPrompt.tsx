import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { InterviewTurn } from '@/api/interviews';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';

/** Above this length a question in the heading size would push the answer off a small screen. */
const MAX_HEADING_LENGTH = 110;

function ReadAloudButton({ text }: { text: string }) {
  const [isSpeaking, setIsSpeaking] = useState(false);
  useEffect(() => () => void Speech.stop(), []);

  async function toggleSpeech(): Promise<void> {
    setIsSpeaking(!isSpeaking);
    if (isSpeaking) return Speech.stop();
    // Recording leaves the iOS audio session in a category that has no output.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    const handleEnd = () => setIsSpeaking(false);
    Speech.speak(text, { language: 'en-GB', onDone: handleEnd, onError: handleEnd });
  }

  return (
    <IconButton
      icon={isSpeaking ? 'stop-circle-outline' : 'volume-high-outline'}
      label={isSpeaking ? 'Stop reading' : 'Read the question aloud'}
      tone={isSpeaking ? 'accent' : 'muted'}
      onPress={toggleSpeech}
    />
  );
}

/** While `isRecording` the question cannot be read aloud, since the microphone would pick it up. */
export function QuestionPrompt({ turn, isRecording }: { turn: InterviewTurn; isRecording: boolean }) {
  return (
    <Column gap="xs">
      <Row justify="space-between" style={styles.toolbar}>
        <Row isFlexible>
          <Badge label={turn.label} tone={turn.isFollowUp ? 'pink' : 'accent'} />
        </Row>
        {!isRecording && <ReadAloudButton text={turn.question} />}
      </Row>
      <Text
        variant={turn.question.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
        role="heading"
        aria-level={2}
      >
        {turn.question}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ toolbar: { minHeight: sizes.touchTarget } });
