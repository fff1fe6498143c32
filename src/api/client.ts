import { create, isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';

import { expireSession, getSession } from '@/stores/session';

import { ApiError, isTransientError } from './ApiError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 2;

/** Rejects with an ApiError. `registerApp` sets the base URL. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function getAuthorizationHeader(): string | undefined {
  const session = getSession();
  return session ? `Bearer ${session.token}` : undefined;
}

// Synchronous, so that a request carries the token of the account that was signed in when it was made.
apiClient.interceptors.request.use(
  (config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  },
  undefined,
  { synchronous: true },
);

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError<Schemas['ErrorResponse']>(error)) throw error;
  // A late 401 for an earlier token must not end the current session.
  const hasCurrentToken =
    getSession() !== null && error.config?.headers.Authorization === getAuthorizationHeader();
  if (error.response?.status === 401 && hasCurrentToken) expireSession();
  throw new ApiError(error);
});

type CountedRequestOptions = {
  /** Identifies the input of a multipart body. A JSON body identifies itself. */
  fingerprint?: string;
  timeout?: number;
};

/** The idempotency keys of calls that the server may have completed without the app learning of it. */
const unansweredKeys = new Map<string, string>();

/**
 * Posts a call that counts towards a monthly limit, and retries once after a timeout or a server failure.
 * The same input keeps its idempotency key until the server answers, so a lost reply is not counted twice,
 * even when the user presses the button again.
 */
export async function postCountedRequest<Reply>(
  url: string,
  body?: unknown,
  { fingerprint = JSON.stringify(body), timeout = REQUEST_TIMEOUT_MS }: CountedRequestOptions = {},
): Promise<Reply> {
  const requestId = `${getSession()?.user.id} ${url} ${fingerprint}`;
  const idempotencyKey = unansweredKeys.get(requestId) ?? randomUUID();
  const headers = { 'Idempotency-Key': idempotencyKey, Authorization: getAuthorizationHeader() };

  for (let attemptNumber = 1; ; attemptNumber++) {
    unansweredKeys.delete(requestId);
    try {
      return (await apiClient.post<Reply>(url, body, { headers, timeout })).data;
    } catch (error) {
      if (!isTransientError(error)) throw error;
      unansweredKeys.set(requestId, idempotencyKey);
      if (attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
