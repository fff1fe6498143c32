import { apiClient } from './client';
import type { Schemas } from './types';

export async function sendApplicationChanges(
  items: Schemas['ApplicationRequest'][],
): Promise<Schemas['ApplicationBatchResponse']> {
  return (await apiClient.put<Schemas['ApplicationBatchResponse']>('/applications', { items })).data;
}

export async function fetchApplicationChanges(
  afterRevision: number,
): Promise<Schemas['ApplicationChangesResponse']> {
  const params = { afterRevision };
  return (await apiClient.get<Schemas['ApplicationChangesResponse']>('/applications/changes', { params }))
    .data;
}
