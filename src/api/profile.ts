import { apiClient } from './client';
import type { Schemas } from './types';

export async function saveProfile(body: Schemas['ProfileRequest']): Promise<Schemas['ProfileResponse']> {
  return (await apiClient.put<Schemas['ProfileResponse']>('/profile', body)).data;
}

export async function fetchRoleSuggestions(q: string): Promise<string[]> {
  const { data } = await apiClient.get<Schemas['RoleSuggestionPageResponse']>('/role-suggestions', {
    params: { q },
  });
  return data.items.map((suggestion) => suggestion.title);
}
