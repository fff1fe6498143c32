import { apiClient, postCountedRequest } from './client';
import type { Schemas } from './types';

export type AptitudeType = Schemas['AptitudeType'];
export type TestSession = Schemas['TestSessionResponse'];
export type TestItem = Schemas['TestItemResponse'];
export type TestAnswer = Schemas['TestAnswerResponse'];
export type TestScore = Schemas['TestScoreResponse'];
export type TestResult = Schemas['TestResultResponse'];
export type MarkedAnswer = Schemas['MarkedAnswerResponse'];
export type TestTypeSummary = Schemas['TestTypeSummaryResponse'];
export type DataStimulus = Schemas['DataStimulusResponse'];

function buildTestPath(testId: string): string {
  return `/tests/${encodeURIComponent(testId)}`;
}

export function startTest(body: Schemas['StartTestRequest']): Promise<TestSession> {
  return postCountedRequest<TestSession>('/tests', body);
}

export async function fetchTestSession(testId: string): Promise<TestSession> {
  return (await apiClient.get<TestSession>(buildTestPath(testId))).data;
}

export async function saveTestAnswers(testId: string, answers: TestAnswer[]): Promise<void> {
  await apiClient.put(`${buildTestPath(testId)}/answers`, { answers });
}

export async function finishTest(testId: string, answers: TestAnswer[]): Promise<TestResult> {
  return (await apiClient.post<TestResult>(`${buildTestPath(testId)}/finish`, { answers })).data;
}

export async function fetchTestResult(testId: string): Promise<TestResult> {
  return (await apiClient.get<TestResult>(`${buildTestPath(testId)}/result`)).data;
}

export async function fetchTestPage(
  type: AptitudeType,
  cursor?: string,
): Promise<Schemas['TestHistoryResponse']> {
  return (await apiClient.get<Schemas['TestHistoryResponse']>('/tests', { params: { type, cursor } })).data;
}

export async function fetchTestSummaries(): Promise<TestTypeSummary[]> {
  return (await apiClient.get<Schemas['TestSummaryResponse']>('/tests/summary')).data.types;
}
