import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { GlowDisc } from '@/components/ui/GlowDisc';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, tones } from '@/constants/theme';
import { LEVEL_HISTORY_LENGTH, MAX_RECORDING_SECONDS, type VoiceRecorder } from '@/hooks/useVoiceRecorder';
import { formatDuration } from '@/utils/format';

type RecordControlsProps = { recorder: VoiceRecorder; isDisabled: boolean };

const METER_HEIGHT = 36;
const BAR_WIDTH = 4;
const BUTTON_SIZE = 80;
/** In a shorter window, stacked controls would cover the transcript. */
const MIN_STACKED_WINDOW_HEIGHT = 700;

const HINTS: Record<VoiceRecorder['status'], string> = {
  idle: 'Tap to start speaking',
  recording: "Tap when you've finished",
  transcribing: 'Finishing your transcript…',
};

function LevelMeter({ levels }: { levels: number[] }) {
  const paddedLevels = [...Array<number>(LEVEL_HISTORY_LENGTH - levels.length).fill(0), ...levels];
  return (
    <Row gap="none" justify="space-between" aria-hidden style={styles.meter}>
      {paddedLevels.map((level, index) => (
        <View key={index} style={[styles.bar, { height: Math.max(BAR_WIDTH, level * METER_HEIGHT) }]} />
      ))}
    </Row>
  );
}

function RecordButton({ recorder: { status, start, stop }, isDisabled }: RecordControlsProps) {
  const isIdle = status === 'idle';
  const isUnavailable = isIdle && isDisabled;
  return (
    <Touchable
      label={isIdle ? 'Start recording' : 'Stop recording'}
      haptic="choice"
      disabled={isUnavailable || status === 'transcribing'}
      onPress={isIdle ? start : stop}
      style={isUnavailable && styles.disabled}
    >
      <GlowDisc size={BUTTON_SIZE}>
        {status === 'transcribing' ? (
          <ActivityIndicator color={tones.primary} aria-hidden />
        ) : (
          <Icon name={isIdle ? 'mic' : 'stop'} size={30} />
        )}
      </GlowDisc>
    </Touchable>
  );
}

export function RecordControls(props: RecordControlsProps) {
  const { status, levels, elapsedSeconds } = props.recorder;
  const { height } = useWindowDimensions();
  const meter = status !== 'idle' && <LevelMeter levels={levels} />;
  const timer = (
    <Text variant="small" tone="muted" role="timer" style={styles.timer}>
      {formatDuration(elapsedSeconds)} / {formatDuration(MAX_RECORDING_SECONDS)}
    </Text>
  );
  const hint = (
    <Text variant="small" tone="muted" aria-live="polite">
      {HINTS[status]}
    </Text>
  );

  if (height < MIN_STACKED_WINDOW_HEIGHT) {
    return (
      <Row>
        <Column gap="none" isFlexible>
          {meter}
          {timer}
          {hint}
        </Column>
        <RecordButton {...props} />
      </Row>
    );
  }
  return (
    <Column align="center" gap="sm">
      {meter}
      {timer}
      <RecordButton {...props} />
      {hint}
    </Column>
  );
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT, width: '100%', maxWidth: 300 },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: tones.accent },
  timer: { fontVariant: ['tabular-nums'] },
  disabled: { opacity: 0.5 },
});
