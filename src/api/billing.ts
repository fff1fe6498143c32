import type { Receipt } from '@/billing/types';

import { apiClient } from './client';
import type { Schemas } from './types';

export async function verifyReceipt(receipt: Receipt): Promise<Schemas['UserResponse']> {
  const body = { receipt: receipt.signedTransaction };
  return (await apiClient.post<Schemas['UserResponse']>('/billing/verify', body)).data;
}
