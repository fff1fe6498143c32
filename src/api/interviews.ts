import { randomUUID } from 'expo-crypto';

import { apiClient, postCountedRequest } from './client';
import type { Schemas } from './types';
import { buildFileForm, type LocalFile } from './upload';

export type Interview = Schemas['InterviewResponse'];
export type InterviewSummary = Schemas['InterviewSummaryResponse'];
export type InterviewTurn = Schemas['TurnResponse'];
export type InterviewMode = Schemas['InterviewMode'];

type InterviewListParams = {
  status: Schemas['InterviewStatus'];
  kind?: Schemas['InterviewKind'];
  cursor?: string;
};

/** Covers sending and recognising three minutes of audio on a slow connection. */
const RECORDING_TIMEOUT_MS = 120_000;

export async function fetchInterviews(
  params: InterviewListParams,
): Promise<Schemas['InterviewListResponse']> {
  return (await apiClient.get<Schemas['InterviewListResponse']>('/interviews', { params })).data;
}

export async function fetchInterview(id: string): Promise<Interview> {
  return (await apiClient.get<Interview>(`/interviews/${encodeURIComponent(id)}`)).data;
}

export async function fetchDrill(): Promise<Schemas['DrillResponse']> {
  return (await apiClient.get<Schemas['DrillResponse']>('/interviews/drill')).data;
}

export function startInterview(body: Schemas['InterviewRequest']): Promise<Interview> {
  return postCountedRequest('/interviews', body);
}

export function submitAnswer(id: string, body: Schemas['TurnRequest']): Promise<Interview> {
  return postCountedRequest(`/interviews/${id}/turn`, body);
}

export async function transcribeRecording(id: string, file: LocalFile): Promise<string> {
  const form = await buildFileForm('audio', file);
  const { transcript } = await postCountedRequest<Interview>(`/interviews/${id}/turn`, form, {
    fingerprint: randomUUID(),
    timeout: RECORDING_TIMEOUT_MS,
  });
  return transcript ?? '';
}

export function finishInterview(id: string): Promise<Interview> {
  return postCountedRequest(`/interviews/${id}/finish`);
}

export async function abandonInterview(id: string): Promise<Interview> {
  return (await apiClient.post<Interview>(`/interviews/${id}/abandon`)).data;
}

export function retryAnswer(
  id: string,
  turnIndex: number,
  body: Schemas['AnswerRetryRequest'],
): Promise<Interview> {
  return postCountedRequest(`/interviews/${id}/turns/${turnIndex}/retries`, body);
}
