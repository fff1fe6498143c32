import type { Schemas } from '@/api/types';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';

export function buildProfile(
  overrides: Partial<Schemas['ProfileResponse']> = {},
): Schemas['ProfileResponse'] {
  return {
    userId: USER_ID,
    targetRole: 'Graduate Data Analyst',
    visaRoute: 'graduate',
    dailyMinutes: 20,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    skills: [],
    ...overrides,
  };
}

export function buildUser(overrides: Partial<Schemas['UserResponse']> = {}): Schemas['UserResponse'] {
  return {
    id: USER_ID,
    email: 'user@example.com',
    emailVerified: true,
    tier: 'free',
    createdAt: '2027-01-04T09:00:00Z',
    profile: buildProfile(),
    ...overrides,
  };
}

export function buildUsage(overrides: Partial<Schemas['UsageResponse']> = {}): Schemas['UsageResponse'] {
  return {
    userId: USER_ID,
    tier: 'free',
    month: '2027-01',
    resetsAt: '2027-02-01T00:00:00Z',
    cvScans: 0,
    interviews: 0,
    tests: 0,
    reviews: 0,
    limits: { cvScans: 1, interviews: 1, tests: 3, reviews: 1 },
    ...overrides,
  };
}

export const TIERS: Schemas['TierListResponse'] = {
  items: [
    { tier: 'free', productId: null, limits: buildUsage().limits },
    {
      tier: 'pro',
      productId: 'pro.monthly',
      limits: { cvScans: 5, interviews: 10, tests: null, reviews: 3 },
    },
    {
      tier: 'elite',
      productId: 'elite.monthly',
      limits: { cvScans: null, interviews: null, tests: null, reviews: null },
    },
  ],
  nextCursor: null,
};
