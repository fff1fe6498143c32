import type { AudioStreamOptions } from 'expo-audio';

const SAMPLE_RATE = 16_000;
const BUFFER_DURATION_MS = 100;

let onBuffer: AudioStreamOptions['onBuffer'];
let timer: ReturnType<typeof setInterval> | undefined;

function emitBuffer() {
  const samples = new Int16Array((SAMPLE_RATE * BUFFER_DURATION_MS) / 1000).fill(2000);
  onBuffer?.({ data: samples.buffer, sampleRate: SAMPLE_RATE, channels: 1, timestamp: 0 });
}

/** Replaces expo-audio's stream. It delivers a buffer every 100 ms between `start` and `stop`. */
export const audioStream = {
  start: jest.fn(async () => {
    timer = setInterval(emitBuffer, BUFFER_DURATION_MS);
  }),
  stop: jest.fn(() => clearInterval(timer)),
};

export function useAudioStream(options: AudioStreamOptions) {
  onBuffer = options.onBuffer;
  return { stream: audioStream };
}

export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = async () => undefined;
