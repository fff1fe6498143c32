/** Signed 16-bit mono PCM from the microphone. */
export type PcmBuffer = { samples: Int16Array; sampleRate: number };

export type Microphone = { start: () => Promise<void>; stop: () => void };

/** The rate that speech recognition uses. A device may deliver another. */
export const PREFERRED_SAMPLE_RATE = 16_000;

const INT16_FULL_SCALE = 32_768;
/** Levels from -55 dBFS, a quiet room, to -10 dBFS, loud speech, span the meter. */
const MIN_LEVEL_DECIBELS = -55;
const MAX_LEVEL_DECIBELS = -10;
const WAV_HEADER_BYTES = 44;

/** The loudness of `samples` from 0 to 1. */
export function calculateLevel(samples: Int16Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(1, samples.length);
  const decibels = 20 * Math.log10(Math.sqrt(meanSquare) / INT16_FULL_SCALE);
  const level = (decibels - MIN_LEVEL_DECIBELS) / (MAX_LEVEL_DECIBELS - MIN_LEVEL_DECIBELS);
  return Math.min(1, Math.max(0, level));
}

export function joinChunks(chunks: Int16Array[]): Uint8Array<ArrayBuffer> {
  const samples = new Int16Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return new Uint8Array(samples.buffer);
}

export function encodeWav(pcm: Uint8Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const wav = new Uint8Array(WAV_HEADER_BYTES + pcm.length);
  const view = new DataView(wav.buffer);
  const encoder = new TextEncoder();
  const bytesPerSample = Int16Array.BYTES_PER_ELEMENT;

  wav.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, wav.length - 8, true);
  wav.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerSample, true);
  view.setUint16(32, bytesPerSample, true);
  view.setUint16(34, bytesPerSample * 8, true);
  wav.set(encoder.encode('data'), 36);
  view.setUint32(40, pcm.length, true);
  wav.set(pcm, WAV_HEADER_BYTES);
  return wav;
}
