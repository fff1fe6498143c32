import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { Schemas } from '@/api/types';

export async function createApplication(
  api: APIRequestContext,
  fields: Partial<Schemas['ApplicationRequest']> = {},
): Promise<string> {
  const id = randomUUID();
  const item = {
    id,
    company: 'Northbank',
    title: 'Insight Analyst',
    updatedAt: new Date().toISOString(),
    ...fields,
  };
  await api.put('/applications', { data: { items: [item] } });
  return id;
}

export async function fetchApplications(api: APIRequestContext): Promise<Schemas['ApplicationResponse'][]> {
  return (await (await api.get('/applications?limit=100')).json()).items;
}
