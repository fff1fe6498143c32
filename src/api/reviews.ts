import { apiClient, postCountedRequest } from './client';
import type { Schemas } from './types';

export type ProfileReview = Schemas['ProfileReviewResponse'];
export type ProfileSections = Required<Schemas['ProfileReviewRequest']>;

export function createReview(sections: ProfileSections): Promise<ProfileReview> {
  return postCountedRequest<ProfileReview>('/reviews', sections);
}

export async function fetchReviewPage(cursor?: string): Promise<Schemas['ProfileReviewPageResponse']> {
  return (await apiClient.get<Schemas['ProfileReviewPageResponse']>('/reviews', { params: { cursor } })).data;
}

export async function fetchReview(reviewId: string): Promise<ProfileReview> {
  return (await apiClient.get<ProfileReview>(`/reviews/${encodeURIComponent(reviewId)}`)).data;
}
