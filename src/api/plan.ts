import { apiClient } from './client';
import type { Schemas } from './types';

export type Plan = Schemas['PlanResponse'];
export type PlanTask = Schemas['PlanTaskResponse'];

export async function fetchPlan(): Promise<Plan> {
  return (await apiClient.get<Plan>('/plan')).data;
}

export async function updateTask(taskId: string, body: Schemas['PlanTaskRequest']): Promise<Plan> {
  return (await apiClient.patch<Plan>(`/plan/tasks/${taskId}`, body)).data;
}

export async function fetchProgress(): Promise<Schemas['ProgressResponse']> {
  return (await apiClient.get<Schemas['ProgressResponse']>('/progress')).data;
}
