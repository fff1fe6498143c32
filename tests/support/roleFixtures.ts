import type { Schemas } from '@/api/types';

export const ROLE_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildRole(overrides: Partial<Schemas['RoleResponse']> = {}): Schemas['RoleResponse'] {
  return {
    id: ROLE_ID,
    title: 'Graduate Data Analyst',
    company: 'Acme Analytics',
    location: 'Leeds',
    salary: '£44,000',
    url: 'https://example.com/jobs/1',
    postedAt: '2026-06-01',
    closesAt: null,
    matchPct: 91,
    sponsorStatus: 'licensed',
    isBRated: false,
    sponsorshipStatement: null,
    salaryShortfall: null,
    ...overrides,
  };
}

export function buildRoleDetail(
  overrides: Partial<Schemas['RoleDetailResponse']> = {},
): Schemas['RoleDetailResponse'] {
  return {
    ...buildRole(),
    description: 'Join a team of six.',
    sponsorshipQuote: null,
    isOpen: true,
    isForExperienced: false,
    hasProfileSkills: true,
    matchedSkills: ['Python', 'Excel'],
    missingSkills: ['SQL'],
    visaRules: {
      asOf: '2025-12-01',
      generalMinimumSalary: 41700,
      newEntrantMinimumSalary: 33400,
      skilledWorkerUrl: 'https://www.gov.uk/skilled-worker-visa/your-job',
      graduateRouteMonths: 18,
      graduateRouteApplicationsFrom: '2027-01-01',
      graduateRouteUrl: 'https://www.gov.uk/graduate-visa',
    },
    ...overrides,
  };
}
