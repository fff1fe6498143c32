import { isTransientError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { InterviewMode } from '@/api/interviews';
import type { Tone } from '@/constants/theme';
import { getScoreBand } from '@/utils/score';

export const MAX_RATING = 5;

export const MODE_OPTIONS: { value: InterviewMode; label: string }[] = [
  { value: 'voice', label: 'Voice' },
  { value: 'text', label: 'Text' },
];

export function formatRating(rating: number): string {
  return `${rating} out of ${MAX_RATING}`;
}

export function getRatingTone(rating: number): Tone {
  return getScoreBand((rating / MAX_RATING) * 100).tone;
}

export function getFeedbackErrorMessage(error: Error): string {
  return isTransientError(error) ? 'Feedback unavailable, try again' : getErrorMessage(error);
}
