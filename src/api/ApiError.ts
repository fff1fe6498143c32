import { AxiosError } from 'axios';

import type { Schemas } from './types';

export type ApiErrorCode = Schemas['ErrorCode'] | 'network_failure' | 'timeout';

function getErrorCode({ response, code }: AxiosError<Schemas['ErrorResponse']>): ApiErrorCode {
  if (!response) return code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_failure';
  // A proxy's error page has no code.
  return response.data?.code ?? (response.status === 413 ? 'payload_too_large' : 'internal_error');
}

/** A failed API call. It keeps nothing of the request, which holds the bearer token. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no reply arrived. */
  readonly status: number | undefined;
  /** The monthly limit that refused the call. */
  readonly reachedCounter: Schemas['UsageCounter'] | undefined;

  constructor(error: AxiosError<Schemas['ErrorResponse']>) {
    super(error.response?.data?.message ?? error.message);
    this.name = 'ApiError';
    this.code = getErrorCode(error);
    this.status = error.response?.status;
    this.reachedCounter = error.response?.data?.counter ?? undefined;
  }
}

/** Whether the request that failed with `error` may succeed when sent again. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
