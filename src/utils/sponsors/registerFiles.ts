import { File, Paths } from 'expo-file-system';

// The system may empty the cache directory at any time, so the register is kept with the documents.
function openFile(name: string): File {
  return new File(Paths.document, name);
}

export async function readRegisterFile(name: string): Promise<string | undefined> {
  const file = openFile(name);
  return file.exists ? file.text() : undefined;
}

/** An interrupted write leaves the previous content in place. */
export async function writeRegisterFile(name: string, content: string): Promise<void> {
  const temporaryFile = openFile(`${name}.tmp`);
  temporaryFile.create({ overwrite: true });
  temporaryFile.write(content);
  await temporaryFile.move(openFile(name), { overwrite: true });
}
