import type { Schemas } from '@/api/types';
import { EMPTY_CONTENT, type Change } from '@/utils/tracker/application';

import { USER_ID } from './accountFixtures';
import { server } from './standInServer';

type Application = Schemas['ApplicationResponse'];

export const APPLICATION_ID = '00000000-0000-4000-8000-0000000000b1';

export function buildApplication(overrides: Partial<Application> = {}): Application {
  return {
    ...EMPTY_CONTENT,
    id: APPLICATION_ID,
    userId: USER_ID,
    company: 'Acme Analytics',
    title: 'Insight Analyst',
    rounds: [],
    updatedAt: '2026-01-04T09:00:00Z',
    deletedAt: null,
    revision: 1,
    ...overrides,
  };
}

export function buildRound(overrides: Partial<Schemas['RoundResponse']> = {}): Schemas['RoundResponse'] {
  const date = new Date(Date.now() + 5 * 24 * 60 * 60 * 1000).toISOString();
  return {
    id: 'round-1',
    applicationId: APPLICATION_ID,
    type: 'Video interview',
    date,
    outcome: 'pending',
    ...overrides,
  };
}

export function readChanges(body: unknown): Change[] {
  return (body as { items: Change[] }).items;
}

export function listSentChanges(): Change[] {
  return server.getRequests('put', '/applications').flatMap(({ body }) => readChanges(body));
}

export function acceptChanges(changes: Change[]): Schemas['ApplicationBatchResponse'] {
  const items = changes.map(({ changeId, previousStatus, rounds, ...change }) =>
    buildApplication({ ...change, rounds: rounds.map((round) => buildRound(round)) }),
  );
  return { items, rejected: [] };
}

/** The stand-in holds `applications` and accepts every change. */
export function serveApplications(applications: Application[] = []) {
  server.reply('get', '/applications/changes', ({ params }) => ({
    items: applications.filter(({ revision }) => revision > Number(params.afterRevision)),
    hasMore: false,
  }));
  server.reply('put', '/applications', ({ body }) => acceptChanges(readChanges(body)));
}
