import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryFunctionContext,
} from '@tanstack/react-query';

import { isTransientError } from '@/api/ApiError';
import { UserFacingError } from '@/api/errorMessages';
import {
  fetchSponsor,
  fetchSponsorCheck,
  fetchSponsors,
  type SponsorFilters,
  type SponsorResult,
} from '@/api/sponsors';
import type { Schemas } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';

import { buildPagedOptions } from './pagination';
import { searchSavedRegister } from './sponsorRegister';

type SponsorPage = Pick<Schemas['SponsorPageResponse'], 'items' | 'nextCursor'>;
type RequestContext = Pick<QueryFunctionContext, 'client' | 'signal'>;

/** The saved register has no company details. */
type SponsorDetail = SponsorResult | Schemas['SponsorDetailResponse'];

const SAVED_PAGE_SIZE = 60;
const SAVED_CURSOR_PREFIX = 'saved:';

export function useSponsorCheck(company: string) {
  return useQuery({
    queryKey: ['sponsors', 'check', company],
    queryFn: () => fetchSponsorCheck(company),
    enabled: company.trim() !== '',
  });
}

export function useSponsorSearch(filters: SponsorFilters) {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: ['sponsors', 'search', filters, isOnline],
    ...buildPagedOptions<SponsorResult>((cursor, context) => {
      const searchSaved = () => searchSavedPage(context, filters, cursor);
      if (!cursor) return fetchWithFallback(isOnline, () => fetchSponsors(filters), searchSaved);
      // Later pages come from the source of the first, whose order they continue.
      return cursor.startsWith(SAVED_CURSOR_PREFIX)
        ? requireSaved(searchSaved())
        : fetchSponsors(filters, cursor);
    }),
    networkMode: 'always',
    placeholderData: keepPreviousData,
  });
}

/** Null when the organisation is not on the register. */
export function useSponsor(name: string, town: string) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['sponsors', 'detail', name, town, isOnline],
    queryFn: (context) =>
      fetchWithFallback<SponsorDetail | null>(
        isOnline,
        () => fetchSponsor(name, town),
        async () => {
          const page = await searchSavedPage(context, { q: name, town, route: '' });
          return page && (page.items.find((sponsor) => sponsor.name === name) ?? null);
        },
      ),
    networkMode: 'always',
    placeholderData: keepPreviousData,
  });
}

/** Reads the saved register when offline or when the server fails. `readSaved` gives undefined with no copy. */
async function fetchWithFallback<Result>(
  isOnline: boolean,
  fetchFromServer: () => Promise<Result>,
  readSaved: () => Promise<Result | undefined>,
): Promise<Result> {
  if (!isOnline) return requireSaved(readSaved());
  try {
    return await fetchFromServer();
  } catch (error) {
    const savedResult = isTransientError(error) ? await readSaved() : undefined;
    if (savedResult === undefined) throw error;
    return savedResult;
  }
}

async function requireSaved<Result>(pendingResult: Promise<Result | undefined>): Promise<Result> {
  const result = await pendingResult;
  if (result === undefined) throw new UserFacingError("The register isn't saved on this device yet.");
  return result;
}

async function searchSavedPage(
  { client, signal }: RequestContext,
  filters: SponsorFilters,
  cursor = '',
): Promise<SponsorPage | undefined> {
  const start = Number(cursor.slice(SAVED_CURSOR_PREFIX.length));
  const end = start + SAVED_PAGE_SIZE;
  const results = await searchSavedRegister(client, filters, end + 1, signal);
  if (!results) return undefined;
  return {
    items: results.slice(start, end),
    nextCursor: results.length > end ? SAVED_CURSOR_PREFIX + end : null,
  };
}
