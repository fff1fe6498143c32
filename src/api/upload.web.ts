import type { LocalFile } from './upload';

export async function buildFileForm(fieldName: string, { uri, name, type }: LocalFile): Promise<FormData> {
  const response = await fetch(uri);
  const form = new FormData();
  form.append(fieldName, new File([await response.blob()], name, { type }));
  return form;
}
