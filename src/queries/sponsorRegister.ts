import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import {
  fetchRegisterInfo,
  fetchRegisterSnapshot,
  type RegisterInfo,
  type SponsorFilters,
  type SponsorResult,
} from '@/api/sponsors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { searchRegister } from '@/utils/sponsors/registerSearch';
import { loadSavedRegisterIndex, readSavedRegisterInfo, saveRegister } from '@/utils/sponsors/savedRegister';

export type SavedCopyStatus = 'saved' | 'saving' | 'failed' | 'missing';

const localQueryOptions = { networkMode: 'always', staleTime: Infinity } as const;

const savedInfoOptions = queryOptions({
  ...localQueryOptions,
  queryKey: ['sponsors', 'savedInfo'],
  queryFn: readSavedRegisterInfo,
});

/** The register that searches use now: the server's when online, otherwise the saved copy. */
export function useRegisterInfo(): RegisterInfo | null | undefined {
  const savedInfo = useQuery(savedInfoOptions).data;
  const serverInfo = useServerRegisterInfo();
  return useIsOnline() && serverInfo !== undefined ? serverInfo : (savedInfo ?? undefined);
}

/** While mounted, downloads the register whenever the server's version differs from the saved one. */
export function useSavedRegisterSync(): { status: SavedCopyStatus; retry: () => void } {
  const savedInfoQuery = useQuery(savedInfoOptions);
  const serverInfo = useServerRegisterInfo();
  const downloadQuery = useQuery({
    queryKey: ['sponsors', 'download', serverInfo],
    queryFn: async ({ client }) => {
      if (serverInfo) await saveRegister(serverInfo, await fetchRegisterSnapshot());
      return client.setQueryData(savedInfoOptions.queryKey, serverInfo) ?? null;
    },
    enabled: !!serverInfo && !savedInfoQuery.isPending && savedInfoQuery.data?.version !== serverInfo.version,
  });

  function getStatus(): SavedCopyStatus {
    if (downloadQuery.isFetching) return 'saving';
    if (downloadQuery.isError) return 'failed';
    return savedInfoQuery.data ? 'saved' : 'missing';
  }
  return { status: getStatus(), retry: () => void downloadQuery.refetch() };
}

/** Null when no copy is saved. The index is built on first use, and the query cache releases it later. */
export async function searchSavedRegister(
  client: QueryClient,
  filters: SponsorFilters,
  limit: number,
  signal: AbortSignal,
): Promise<SponsorResult[] | null> {
  const savedInfo = await client.fetchQuery(savedInfoOptions);
  if (!savedInfo) return null;
  const index = await client.fetchQuery({
    ...localQueryOptions,
    queryKey: ['sponsors', 'index', savedInfo.version],
    queryFn: loadSavedRegisterIndex,
    structuralSharing: false,
  });
  return searchRegister(index, filters, limit, signal);
}

function useServerRegisterInfo(): RegisterInfo | null | undefined {
  return useQuery({ queryKey: ['sponsors', 'serverInfo'], queryFn: fetchRegisterInfo }).data;
}
