import { apiClient, postCountedRequest } from './client';
import type { Schemas } from './types';
import { buildFileForm, type LocalFile } from './upload';

export type CvScan = Schemas['CvScanResponse'];
export type CvFix = Schemas['CvFixResponse'];

// Each item is a whole scan, and the pages are stored for offline use.
const SCAN_PAGE_SIZE = 10;

export async function uploadCv(
  file: LocalFile & { sizeBytes: number },
  jobDescription?: string,
): Promise<CvScan> {
  const form = await buildFileForm('file', file);
  if (jobDescription) form.append('jobDescription', jobDescription);
  const fingerprint = JSON.stringify([file.name, file.sizeBytes, jobDescription]);
  return postCountedRequest<CvScan>('/cv', form, { fingerprint });
}

export async function fetchScanPage(cursor?: string): Promise<Schemas['CvScanPageResponse']> {
  const params = { cursor, limit: SCAN_PAGE_SIZE };
  return (await apiClient.get<Schemas['CvScanPageResponse']>('/cv/scans', { params })).data;
}

export async function fetchScan(scanId: string): Promise<CvScan> {
  return (await apiClient.get<CvScan>(`/cv/scans/${encodeURIComponent(scanId)}`)).data;
}

export async function deleteScan(scanId: string): Promise<void> {
  await apiClient.delete(`/cv/scans/${scanId}`);
}

export async function updateFix(fixId: string, body: Schemas['CvFixRequest']): Promise<CvFix> {
  return (await apiClient.patch<CvFix>(`/cv/fixes/${fixId}`, body)).data;
}
