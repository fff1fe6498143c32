import { readFileSync } from 'node:fs';

import type { RegisterInfo, SponsorResult } from '@/api/sponsors';
import type { Schemas } from '@/api/types';

/** The server's tests assert that it produces this snapshot. */
export const SNAPSHOT = readFileSync('server/tests/vectors/sponsor_snapshot.jsonl', 'utf8');

export function buildSponsor(overrides: Partial<SponsorResult> = {}): SponsorResult {
  return {
    name: 'Acme Analytics Ltd',
    town: 'Leeds',
    county: 'West Yorkshire',
    otherTowns: [],
    routes: ['Skilled Worker'],
    typeRating: 'A rating',
    standing: 'licensed',
    openRoleCount: 0,
    ...overrides,
  };
}

export function buildRegisterInfo(overrides: Partial<RegisterInfo> = {}): RegisterInfo {
  return {
    publishedOn: '2026-12-28',
    organisationCount: 6,
    routes: ['Creative Worker', 'Skilled Worker'],
    version: 'first',
    ...overrides,
  };
}

export function buildSponsorCheck(
  overrides: Partial<Schemas['SponsorCheckResponse']> = {},
): Schemas['SponsorCheckResponse'] {
  return {
    sponsorStatus: 'licensed',
    isBRated: false,
    matches: [buildSponsor()],
    possibleMatches: [],
    registerDate: '2026-12-28',
    ...overrides,
  };
}
