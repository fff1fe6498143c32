import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Android's picker can omit the size, so it is read from the picker's cached copy. */
export function getFileSize(asset: DocumentPickerAsset): number {
  return new File(asset.uri).size;
}

export function deleteFileCopy(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
