import { getSocket } from './socket';

/** `partialText` is the speech since the last pause, which later audio can revise. */
export type LiveTranscript = { finalText: string; partialText: string };

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** Resolves to null when the socket is down, times out or refuses the event. */
async function sendEvent(name: string, payload: number | Uint8Array): Promise<LiveTranscript | null> {
  const socket = getSocket();
  if (!socket.connected) return null;
  const reply: LiveTranscript | { code: string } | null = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => null);
  return reply && 'finalText' in reply ? reply : null;
}

export function startLiveTranscription(sampleRate: number): Promise<LiveTranscript | null> {
  return sendEvent('transcription:start', sampleRate);
}

export function sendLiveAudio(pcm: Uint8Array): Promise<LiveTranscript | null> {
  return sendEvent('transcription:audio', pcm);
}

/** Makes the server discard the audio. A disconnect has the same effect. */
export function stopLiveTranscription(): void {
  if (getSocket().connected) getSocket().emit('transcription:stop');
}
