import { File, Paths } from 'expo-file-system';

import type { LocalFile } from '@/api/upload';

export type TemporaryFile = LocalFile & { remove: () => void };

/** React Native uploads only from a URI. The name is fixed, so a file left by a crash is overwritten. */
export function createWavFile(wav: Uint8Array<ArrayBuffer>): TemporaryFile {
  const name = 'answer.wav';
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(wav);
  return { uri: file.uri, name, type: 'audio/wav', remove: () => file.delete() };
}
