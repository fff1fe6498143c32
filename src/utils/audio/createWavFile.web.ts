import type { TemporaryFile } from './createWavFile';

export function createWavFile(wav: Uint8Array<ArrayBuffer>): TemporaryFile {
  const uri = URL.createObjectURL(new Blob([wav]));
  return { uri, name: 'answer.wav', type: 'audio/wav', remove: () => URL.revokeObjectURL(uri) };
}
