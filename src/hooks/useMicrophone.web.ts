import { useEffect, useRef } from 'react';

import { PREFERRED_SAMPLE_RATE, type Microphone, type PcmBuffer } from '@/utils/audio/pcm';

const PROCESSOR_NAME = 'pcm-capture';

/** Runs on the audio thread, and posts 100 ms of 16-bit samples at a time. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = new Int16Array(sampleRate / 10);
  sampleCount = 0;

  process([channels]) {
    for (const sample of channels[0] ?? []) {
      this.samples[this.sampleCount++] = Math.max(-1, Math.min(1, sample)) * 32767;
      if (this.sampleCount === this.samples.length) {
        this.port.postMessage(this.samples);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

async function captureAudio(signal: AbortSignal, onBuffer: (buffer: PcmBuffer) => void): Promise<void> {
  // Safari starts a context only during the tap, so it is created before the first await.
  const context = new AudioContext({ sampleRate: PREFERRED_SAMPLE_RATE });
  signal.addEventListener('abort', () => void context.close());

  // Filters made for calls gate quiet syllables, which recognition needs.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
  const stopTracks = () => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) return stopTracks();
  signal.addEventListener('abort', stopTracks);

  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(moduleUrl).finally(() => URL.revokeObjectURL(moduleUrl));
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  node.port.onmessage = ({ data }: MessageEvent<Int16Array>) =>
    onBuffer({ samples: data, sampleRate: context.sampleRate });
  context.createMediaStreamSource(stream).connect(node).connect(context.destination);
}

/** expo-audio's `useAudioStream` is a stub in browsers, so this uses the Web Audio API. */
export function useMicrophone(onBuffer: (buffer: PcmBuffer) => void): Microphone {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    start: () => {
      controllerRef.current = new AbortController();
      return captureAudio(controllerRef.current.signal, onBuffer);
    },
    stop: () => controllerRef.current?.abort(),
  };
}
