import type { Schemas } from '@/api/types';

export const MAX_CRITERION_SCORE = 20;

export const CRITERION_TITLES: Record<Schemas['CriterionName'], string> = {
  headline: 'Headline',
  about: 'About',
  experience: 'Experience',
  keywords: 'Keywords',
  clarity: 'Clarity',
};
