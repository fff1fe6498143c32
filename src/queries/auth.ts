import { useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import * as authApi from '@/api/auth';
import { getSession, setSession, updateSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

import { clearDeviceAccount, refreshUser } from './account';

const TOKEN_RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

export function useSignUp() {
  return useMutation({ mutationFn: authApi.signUp, onSuccess: setSession, meta: { hasInlineError: true } });
}

export function useSignIn() {
  return useMutation({ mutationFn: authApi.signIn, onSuccess: setSession, meta: { hasInlineError: true } });
}

export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      // The device forgets the token even when the server cannot be told.
      authApi.revokeToken().catch(() => undefined);
      await clearDeviceAccount();
    },
  });
}

/** Renews the bearer token at start-up and hourly, so that it expires only when the app goes unused. */
export function useTokenRenewal(): void {
  useQuery({
    queryKey: ['token-renewal'],
    queryFn: async () => {
      const { token, user } = await authApi.renewToken();
      updateSession(user.id, { token });
      return null;
    },
    staleTime: TOKEN_RENEWAL_INTERVAL_MS,
    refetchInterval: TOKEN_RENEWAL_INTERVAL_MS,
  });
}

/** Confirms the link's token once. It is a query, so it runs without a tap and waits for the network. */
export function useEmailConfirmation(token: string) {
  return useQuery({
    queryKey: ['email-confirmation', token],
    queryFn: async () => {
      try {
        await authApi.confirmEmail({ token });
      } catch (error) {
        if (hasErrorCode(error, 'invalid_link')) return { isConfirmed: false };
        throw error;
      }
      // The address is confirmed even if this refresh fails; the next one then shows it.
      if (getSession()) refreshUser().catch(() => undefined);
      return { isConfirmed: true };
    },
    staleTime: 'static',
  });
}

export function useResendConfirmation() {
  return useMutation({
    mutationFn: authApi.resendConfirmation,
    onSuccess: () => showToast({ kind: 'success', message: "We've sent a new link. Check your inbox." }),
  });
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: authApi.requestPasswordReset, meta: { hasInlineError: true } });
}

export function useResetPassword() {
  return useMutation({
    mutationFn: authApi.resetPassword,
    onSuccess: setSession,
    meta: { hasInlineError: true },
  });
}

export function useChangePassword() {
  return useMutation({ mutationFn: authApi.changePassword, meta: { hasInlineError: true } });
}
