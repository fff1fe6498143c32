import type { Interview, InterviewTurn } from '@/api/interviews';

import { USER_ID } from './accountFixtures';
import { renderApp } from './renderApp';
import { server } from './standInServer';

export const INTERVIEW_ID = '00000000-0000-4000-8000-000000000061';

export function buildTurn(overrides: Partial<InterviewTurn> = {}): InterviewTurn {
  return {
    index: 0,
    question: 'Tell me about a problem you solved.',
    questionType: 'competency',
    label: 'Problem solving',
    isFollowUp: false,
    answer: null,
    feedback: null,
    delivery: null,
    retries: [],
    retriesLeft: 2,
    ...overrides,
  };
}

export function buildRatedTurn(overrides: Partial<InterviewTurn> = {}): InterviewTurn {
  return buildTurn({
    answer: 'I fixed the totals.',
    feedback: {
      rating: 3,
      strengths: ['You said what you did.'],
      improvements: ['Say what changed.'],
      rewrittenExample: 'I fixed the totals, so [what improved].',
    },
    ...overrides,
  });
}

export function buildInterview(overrides: Partial<Interview> = {}): Interview {
  return {
    id: INTERVIEW_ID,
    userId: USER_ID,
    kind: 'mock',
    mode: 'text',
    status: 'active',
    role: 'Graduate Data Analyst',
    questionCount: 3,
    rating: null,
    summary: null,
    rubric: [],
    limitations: [],
    transcript: null,
    createdAt: '2027-01-04T09:00:00Z',
    completedAt: null,
    turns: [buildTurn()],
    ...overrides,
  };
}

export function buildCompletedInterview(overrides: Partial<Interview> = {}): Interview {
  return buildInterview({
    status: 'completed',
    rating: 3,
    summary: 'A good example that stops before the result.',
    rubric: [{ name: 'Relevance', score: 80, level: 'strong' }],
    completedAt: '2027-01-04T09:10:00Z',
    turns: [buildRatedTurn()],
    ...overrides,
  });
}

export async function renderInterview(interview = buildInterview()) {
  server.reply('get', '/interviews/{session_id}', interview);
  return renderApp(`/interviews/${interview.id}`);
}
