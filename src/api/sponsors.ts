import { hasErrorCode } from './ApiError';
import { apiClient } from './client';
import type { Schemas } from './types';

export type Sponsor = Schemas['SponsorResponse'];
export type SponsorResult = Schemas['SponsorResultResponse'];
export type RegisterInfo = Schemas['SponsorRegisterResponse'];

/** An empty value is no filter. */
export type SponsorFilters = { q: string; town: string; route: string };

// About 1.7 MB, which takes longer than an ordinary call on a weak signal.
const SNAPSHOT_TIMEOUT_MS = 180_000;

export async function fetchSponsors(
  filters: SponsorFilters,
  cursor?: string,
): Promise<Schemas['SponsorPageResponse']> {
  const params = { ...filters, cursor };
  return (await apiClient.get<Schemas['SponsorPageResponse']>('/sponsors', { params })).data;
}

export async function fetchSponsorCheck(company: string): Promise<Schemas['SponsorCheckResponse']> {
  const params = { company };
  return (await apiClient.get<Schemas['SponsorCheckResponse']>('/sponsors/check', { params })).data;
}

/** Null when the organisation is not on the register. */
export function fetchSponsor(name: string, town: string): Promise<Schemas['SponsorDetailResponse'] | null> {
  return fetchOptional('/sponsors/detail', { name, town });
}

/** Null until the server has a register. */
export function fetchRegisterInfo(): Promise<RegisterInfo | null> {
  return fetchOptional('/sponsors/register');
}

export async function fetchRegisterSnapshot(): Promise<string> {
  const options = { responseType: 'text', timeout: SNAPSHOT_TIMEOUT_MS } as const;
  return (await apiClient.get<string>('/sponsors/snapshot', options)).data;
}

async function fetchOptional<Reply>(url: string, params?: object): Promise<Reply | null> {
  try {
    return (await apiClient.get<Reply>(url, { params })).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}
