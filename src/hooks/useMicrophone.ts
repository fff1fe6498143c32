import { useAudioStream } from 'expo-audio';

import { PREFERRED_SAMPLE_RATE, type Microphone, type PcmBuffer } from '@/utils/audio/pcm';

/** Streams PCM to `onBuffer` between `start` and `stop`. Unmounting releases the microphone. */
export function useMicrophone(onBuffer: (buffer: PcmBuffer) => void): Microphone {
  const { stream } = useAudioStream({
    sampleRate: PREFERRED_SAMPLE_RATE,
    channels: 1,
    encoding: 'int16',
    onBuffer: ({ data, sampleRate }) => onBuffer({ samples: new Int16Array(data), sampleRate }),
  });
  return { start: () => stream.start(), stop: () => stream.stop() };
}
