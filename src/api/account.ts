import { apiClient } from './client';
import type { Schemas } from './types';

export async function fetchUser(): Promise<Schemas['UserResponse']> {
  return (await apiClient.get<Schemas['UserResponse']>('/me')).data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}

/** Returns the JSON as text, since it is only written to a file. */
export async function fetchDataExport(): Promise<string> {
  return JSON.stringify((await apiClient.get<unknown>('/me/export')).data, null, 2);
}
