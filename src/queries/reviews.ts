import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createReview, fetchReview, fetchReviewPage } from '@/api/reviews';

import { useInvalidateActivity } from './activity';
import { buildPagedOptions } from './pagination';

const reviewKeys = {
  list: ['reviews', 'list'],
  detail: (reviewId: string) => ['reviews', 'detail', reviewId],
} as const;

export function useReviews() {
  return useInfiniteQuery({ queryKey: reviewKeys.list, ...buildPagedOptions(fetchReviewPage) });
}

export function useReview(reviewId: string) {
  // A review never changes.
  return useQuery({
    queryKey: reviewKeys.detail(reviewId),
    queryFn: () => fetchReview(reviewId),
    staleTime: Infinity,
  });
}

export function useCreateReview() {
  const queryClient = useQueryClient();
  const invalidateActivity = useInvalidateActivity();
  return useMutation({
    mutationFn: createReview,
    onSuccess: (review) => queryClient.setQueryData(reviewKeys.detail(review.id), review),
    // The review may have been made even when its reply was lost.
    onSettled: () => {
      invalidateActivity();
      void queryClient.invalidateQueries({ queryKey: reviewKeys.list });
    },
    meta: { hasInlineError: true },
  });
}
