export type LocalFile = { uri: string; name: string; type: string };

declare global {
  interface FormData {
    /** React Native's FormData streams a file from its URI. */
    append(name: string, value: LocalFile): void;
  }
}

export async function buildFileForm(fieldName: string, { uri, name, type }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append(fieldName, { uri, name, type });
  return form;
}
