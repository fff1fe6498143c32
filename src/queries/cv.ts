import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { DocumentPickerAsset } from 'expo-document-picker';

import { deleteScan, fetchScan, fetchScanPage, updateFix, uploadCv } from '@/api/cv';
import { validateCvFile } from '@/utils/cvFile';
import { deleteFileCopy } from '@/utils/pickedFile';

import { useInvalidateActivity } from './activity';
import { sharedKeys } from './keys';
import { buildPagedOptions } from './pagination';

const cvKeys = {
  unlistedScans: ['cv-scan'],
  unlistedScan: (scanId: string) => ['cv-scan', scanId],
} as const;

/** Whole scans, newest first. */
export function useScans() {
  return useInfiniteQuery({ queryKey: sharedKeys.cvScans, ...buildPagedOptions(fetchScanPage) });
}

/** A scan from the loaded list, or from the server when a link opens an older one. */
export function useScan(scanId: string) {
  const scansQuery = useScans();
  const listedScan = scansQuery.data?.find((scan) => scan.id === scanId);
  const unlistedScanQuery = useQuery({
    queryKey: cvKeys.unlistedScan(scanId),
    queryFn: () => fetchScan(scanId),
    enabled: !scansQuery.isPending && !listedScan,
  });
  return { ...unlistedScanQuery, data: listedScan ?? unlistedScanQuery.data };
}

function useInvalidateScans(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const invalidateActivity = useInvalidateActivity();
  return () => {
    invalidateActivity();
    return Promise.all(
      [sharedKeys.cvScans, cvKeys.unlistedScans].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  };
}

export function useUploadCv() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ asset, jobDescription }: { asset: DocumentPickerAsset; jobDescription?: string }) =>
      uploadCv(validateCvFile(asset), jobDescription),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: sharedKeys.cvScans }),
    onSettled: (_scan, _error, { asset }) => {
      deleteFileCopy(asset.uri);
      // A scan also changes the skills, matches, plan and usage, even when its reply was lost.
      void queryClient.invalidateQueries();
    },
    meta: { hasInlineError: true },
  });
}

export function useSetFixDone(fixId: string) {
  return useMutation({
    mutationFn: (done: boolean) => updateFix(fixId, { done }),
    onSuccess: useInvalidateScans(),
  });
}

export function useDeleteScan() {
  const invalidateScans = useInvalidateScans();
  return useMutation({ mutationFn: deleteScan, onSuccess: () => void invalidateScans() });
}
