import { create, isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';

import { expireSession, getSession } from '@/stores/session';

import { ApiError } from './ApiError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 30_000;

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

/**
 * Posts a call that counts towards a monthly limit, and retries once after a timeout or a server failure.
 * Both attempts share an idempotency key, so a lost reply is not counted twice.
 */
export async function postCountedRequest<Reply>(
  url: string,
  body?: unknown,
  timeout = REQUEST_TIMEOUT_MS,
): Promise<Reply> {
  const headers = { 'Idempotency-Key': randomUUID(), Authorization: getAuthorizationHeader() };
  const sendRequest = async () => (await apiClient.post<Reply>(url, body, { headers, timeout })).data;
  try {
    return await sendRequest();
  } catch (error) {
    if (error instanceof ApiError && error.isTransient) return sendRequest();
    throw error;
  }
}
