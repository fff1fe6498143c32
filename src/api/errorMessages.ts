import { onlineManager } from '@tanstack/react-query';

import { ApiError, type ApiErrorCode } from './ApiError';

/** A failure found on the device, whose message is already in the user's words. */
export class UserFacingError extends Error {}

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong on our side. Please try again.';

/** For any other code the server's message names the specific cause in the user's words. */
const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  email_not_verified: 'Confirm your e-mail before you upgrade.',
  email_taken: 'That e-mail already has an account. Sign in instead.',
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  invalid_credentials: "That e-mail and password don't match.",
  invalid_link: 'This link has expired or was already used. Ask for a new one.',
  limit_reached: "You've reached this month's limit on your plan.",
  network_failure: "We couldn't reach Gradlane. Check your connection and try again.",
  not_found: "We couldn't find that. It may have been removed.",
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  service_unavailable: 'Gradlane is unavailable for a moment. Please try again shortly.',
  timeout: 'That took too long. Please try again.',
  unauthorized: 'Please sign in again.',
  wrong_password: "That isn't your current password.",
};

export function getErrorMessage(error: Error): string {
  if (error instanceof UserFacingError) return error.message;
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  if (error.code === 'network_failure' && !onlineManager.isOnline())
    return "You're offline. Reconnect and try again.";
  return ERROR_MESSAGES[error.code] ?? error.message;
}
