import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from which the user saves or sends the file. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The receiving app may read the file after the share sheet closes, so it is deleted only at sign-out. */
export function deleteSharedFile(fileName: string): void {
  const file = new File(Paths.cache, fileName);
  if (file.exists) file.delete();
}
