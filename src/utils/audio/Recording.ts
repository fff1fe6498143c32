import { transcribeRecording } from '@/api/interviews';
import {
  sendLiveAudio,
  startLiveTranscription,
  stopLiveTranscription,
  type LiveTranscript,
} from '@/api/liveTranscription';

import { createWavFile } from './createWavFile';
import { encodeWav, joinChunks } from './pcm';

/** Microphones deliver about ten chunks a second, so audio is sent about once a second. */
const CHUNKS_PER_MESSAGE = 10;
/** Keeps a backlog of 48 kHz audio under Socket.IO's limit of 1 MB a message. */
const MAX_CHUNKS_PER_MESSAGE = 30;

export function joinTexts(...texts: string[]): string {
  return texts.filter(Boolean).join(' ');
}

/** One recording. It streams over the socket, and holds the audio in memory in case that fails. */
export class Recording {
  private chunks: Int16Array[] = [];
  private sampleCount = 0;
  private sentChunkCount = 0;
  /** The latest acknowledgement. Sends are chained to it, and it stays null once streaming has failed. */
  private transcript: Promise<LiveTranscript | null>;

  constructor(
    private readonly interviewId: string,
    private readonly sampleRate: number,
    private readonly onTranscript: (transcript: LiveTranscript | null) => void,
  ) {
    this.transcript = startLiveTranscription(sampleRate);
  }

  get durationSeconds(): number {
    return this.sampleCount / this.sampleRate;
  }

  addAudio(samples: Int16Array): void {
    this.chunks.push(samples);
    this.sampleCount += samples.length;
    if (this.chunks.length % CHUNKS_PER_MESSAGE === 0) this.queueSend();
  }

  /** Resolves to the whole transcript. The audio is discarded whether or not that succeeds. */
  async finish(): Promise<string> {
    try {
      this.queueSend();
      const transcript = await this.transcript;
      stopLiveTranscription();
      return transcript ? joinTexts(transcript.finalText, transcript.partialText) : await this.uploadAudio();
    } finally {
      this.chunks = [];
    }
  }

  private queueSend(): void {
    this.transcript = this.transcript.then(async (previousTranscript) => {
      const unsentChunks = this.chunks.slice(
        this.sentChunkCount,
        this.sentChunkCount + MAX_CHUNKS_PER_MESSAGE,
      );
      if (unsentChunks.length === 0) return previousTranscript;
      this.sentChunkCount += unsentChunks.length;
      const transcript = previousTranscript && (await sendLiveAudio(joinChunks(unsentChunks)));
      this.onTranscript(transcript);
      return transcript;
    });
  }

  private async uploadAudio(): Promise<string> {
    const file = createWavFile(encodeWav(joinChunks(this.chunks), this.sampleRate));
    try {
      return await transcribeRecording(this.interviewId, file);
    } finally {
      file.remove();
    }
  }
}
