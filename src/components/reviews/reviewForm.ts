import { object, string } from 'yup';

import type { ProfileSections } from '@/api/reviews';
import { formatNumber } from '@/utils/format';

export const PROFILE_FIELDS = [
  { name: 'headline', label: 'Headline', placeholder: 'The line under your name' },
  { name: 'about', label: 'About', placeholder: 'Your About section' },
  { name: 'experience', label: 'Experience', placeholder: 'Your job titles and what you did in each' },
] as const;

export function hasProfileText({ headline, about, experience }: ProfileSections): boolean {
  return `${headline}${about}${experience}`.trim() !== '';
}

function buildSectionSchema(maxLength: number) {
  return string()
    .ensure()
    .max(maxLength, `Keep this to ${formatNumber(maxLength)} characters or fewer.`);
}

export const reviewSchema = object({
  headline: buildSectionSchema(500),
  about: buildSectionSchema(10_000),
  experience: buildSectionSchema(20_000),
}).test(
  (sections, { createError }) =>
    hasProfileText(sections) || createError({ path: 'headline', message: 'Paste at least one section.' }),
);
