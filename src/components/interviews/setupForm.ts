import { object, string } from 'yup';

import type { InterviewMode } from '@/api/interviews';

export const QUESTION_COUNTS = [3, 4, 5, 6, 7, 8];
export const DEFAULT_QUESTION_COUNT = 5;

const MAX_CUSTOM_QUESTION_COUNT = 8;
const MAX_QUESTION_LENGTH = 500;

export type SetupValues = {
  mode: InterviewMode;
  source: 'tailored' | 'custom';
  questionCount: number;
  /** One question on each line. */
  customText: string;
};

export function parseQuestions(text = ''): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

const customTextSchema = string()
  .test('required', 'Type at least one question.', (text) => parseQuestions(text).length > 0)
  .test(
    'count',
    `Type ${MAX_CUSTOM_QUESTION_COUNT} questions at most.`,
    (text) => parseQuestions(text).length <= MAX_CUSTOM_QUESTION_COUNT,
  )
  .test('length', `Keep each question to ${MAX_QUESTION_LENGTH} characters.`, (text) =>
    parseQuestions(text).every((question) => question.length <= MAX_QUESTION_LENGTH),
  );

export const setupSchema = object({
  customText: string().when('source', { is: 'custom', then: () => customTextSchema }),
});
