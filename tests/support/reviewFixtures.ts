import type { ProfileReview } from '@/api/reviews';

function buildFix(text: string): ProfileReview['fixDetails'][number] {
  return {
    criterion: 'experience',
    text,
    quote: 'Responsible for weekly sales reports',
    highlight: 'Responsible for',
    reason: 'This reads like a job description.',
    rewrite: 'Produced weekly sales reports, which [result].',
    skills: [],
  };
}

export function buildReview(overrides: Partial<ProfileReview> = {}): ProfileReview {
  const fixes = ['Turn duties into achievements', 'Add numbers to show scale', 'Write an About section'];
  return {
    id: 'review-1',
    userId: 'user-1',
    headline: 'Economics graduate',
    about: '',
    experience: 'Responsible for weekly sales reports',
    inputText: 'Economics graduate\n\nResponsible for weekly sales reports',
    targetRole: 'Data Analyst',
    isRoleKnown: true,
    criteria: [
      { name: 'headline', score: 12 },
      { name: 'about', score: 0 },
      { name: 'experience', score: 4 },
      { name: 'keywords', score: 6 },
      { name: 'clarity', score: 16 },
    ],
    total: 38,
    fixes,
    fixDetails: fixes.map(buildFix),
    createdAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}
