import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { UserFacingError } from '@/api/errorMessages';
import type { LocalFile } from '@/api/upload';
import { showToast } from '@/stores/toast';

import { getFileSize } from './pickedFile';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 5;

const MIME_TYPES_BY_EXTENSION = new Map([
  ['pdf', 'application/pdf'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
]);
const MIME_TYPES = [...MIME_TYPES_BY_EXTENSION.values()];

export const CV_FILE_HINT = `PDF or Word (.docx), up to ${MAX_FILE_MEGABYTES} MB`;

/** Undefined when the user cancels, or when the picker fails, as it does for a cloud file that it cannot copy. */
export async function pickCvFile(): Promise<DocumentPickerAsset | undefined> {
  try {
    return (await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true })).assets?.[0];
  } catch {
    showToast({
      kind: 'error',
      message: "We couldn't open that file. Save it to this device and try again.",
    });
    return undefined;
  }
}

/** Throws a UserFacingError for a file that the server would refuse by its type or size. */
export function validateCvFile(asset: DocumentPickerAsset): LocalFile & { sizeBytes: number } {
  const extension = asset.name.split('.').at(-1)?.toLowerCase() ?? '';
  if (extension === 'doc') {
    throw new UserFacingError(
      'That is an old Word (.doc) file. Save it as a DOCX or PDF and upload it again.',
    );
  }
  // Cloud providers can report a generic MIME type, or a name with no extension.
  const type =
    MIME_TYPES_BY_EXTENSION.get(extension) ?? MIME_TYPES.find((mimeType) => mimeType === asset.mimeType);
  if (!type)
    throw new UserFacingError("That file isn't a PDF or DOCX. Save your CV in one of those formats.");

  const sizeBytes = getFileSize(asset);
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  if (megabytes > MAX_FILE_MEGABYTES) {
    const sizeText = (Math.ceil(megabytes * 10) / 10).toFixed(1);
    throw new UserFacingError(
      `That file is ${sizeText} MB. Choose one that is ${MAX_FILE_MEGABYTES} MB or smaller.`,
    );
  }
  return { uri: asset.uri, name: asset.name, type, sizeBytes };
}
