import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import type { VoiceRecorder } from '@/hooks/useVoiceRecorder';

const MIN_LINE_COUNT = 3;

function getPlaceholder({ status, transcript }: VoiceRecorder): string {
  if (status === 'idle') return 'Your words will appear here as you speak. Aim for 60 to 90 seconds.';
  return transcript ? 'Listening…' : "Keep going. Your words will appear when you've finished.";
}

export function TranscriptCard({ recorder }: { recorder: VoiceRecorder }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const minTextHeight = MIN_LINE_COUNT * typography.body.lineHeight * useFontScale();
  const { finalText = '', partialText = '' } = recorder.transcript ?? {};
  const isLive = recorder.status === 'recording' && recorder.transcript !== null;
  return (
    <Card testID="live-transcript" style={styles.card}>
      <Row>
        {isLive ? (
          <Badge icon="ellipse" tone="red" label="Live transcript" />
        ) : (
          <Badge tone="muted" label="Transcript" />
        )}
      </Row>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        nestedScrollEnabled
        onContentSizeChange={() => isLive && scrollViewRef.current?.scrollToEnd()}
        style={[styles.text, { flexBasis: minTextHeight }]}
      >
        <Text>
          {finalText && `${finalText} `}
          <Text tone="muted">{finalText || partialText ? partialText : getPlaceholder(recorder)}</Text>
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // The text scrolls inside the space that is left, so its newest line stays in view.
  text: { flexGrow: 1 },
});
