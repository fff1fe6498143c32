import { number, object, string } from 'yup';

import type { Schemas } from '@/api/types';

const MIN_ROLE_LENGTH = 2;
export const MAX_ROLE_LENGTH = 80;

/** The three onboarding answers. The choices are undefined until the user picks one. */
export type GoalValues = { targetRole: string } & Partial<
  Pick<Schemas['ProfileResponse'], 'visaRoute' | 'dailyMinutes'>
>;

export const goalSchema = object({
  targetRole: string()
    .trim()
    .required('Enter the role you want.')
    .min(MIN_ROLE_LENGTH, `Use at least ${MIN_ROLE_LENGTH} characters.`)
    .max(MAX_ROLE_LENGTH, `Use at most ${MAX_ROLE_LENGTH} characters.`),
  visaRoute: string<Schemas['ProfileResponse']['visaRoute']>().required(),
  dailyMinutes: number<Schemas['ProfileResponse']['dailyMinutes']>().required(),
});
