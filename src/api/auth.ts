import { apiClient } from './client';
import type { Schemas } from './types';

type Login = Schemas['LoginResponse'];

export async function signUp(body: Schemas['SignupRequest']): Promise<Login> {
  return (await apiClient.post<Login>('/auth/signup', body)).data;
}

export async function signIn(body: Schemas['LoginRequest']): Promise<Login> {
  return (await apiClient.post<Login>('/auth/login', body)).data;
}

export async function renewToken(): Promise<Login> {
  return (await apiClient.post<Login>('/auth/refresh')).data;
}

export async function revokeToken(): Promise<void> {
  await apiClient.post('/auth/logout');
}

export async function confirmEmail(body: Schemas['VerifyEmailRequest']): Promise<void> {
  await apiClient.post('/auth/verify', body);
}

export async function resendConfirmation(): Promise<void> {
  await apiClient.post('/auth/resend-verification');
}

export async function requestPasswordReset(body: Schemas['ForgotPasswordRequest']): Promise<void> {
  await apiClient.post('/auth/forgot-password', body);
}

export async function resetPassword(body: Schemas['ResetPasswordRequest']): Promise<Login> {
  return (await apiClient.post<Login>('/auth/reset-password', body)).data;
}

export async function changePassword(body: Schemas['ChangePasswordRequest']): Promise<void> {
  await apiClient.post('/auth/change-password', body);
}
