import type { DocumentPickerAsset } from 'expo-document-picker';

export function getFileSize(asset: DocumentPickerAsset): number {
  return asset.size ?? 0;
}

export function deleteFileCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}
