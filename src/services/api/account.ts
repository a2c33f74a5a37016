import type {
  Authentication,
  PasswordResetConfirmation,
  PasswordResetRequest,
  SignInInput,
  SignUpInput,
  User,
  UserPatch,
} from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function signUp(api: ApiClient, input: SignUpInput): Promise<Authentication> {
  return (await api.post<Authentication>('/auth/signup', input)).data;
}

export async function signIn(api: ApiClient, input: SignInInput): Promise<Authentication> {
  return (await api.post<Authentication>('/auth/login', input)).data;
}

export async function revokeToken(api: ApiClient, token: string): Promise<void> {
  await api.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function requestPasswordReset(api: ApiClient, input: PasswordResetRequest): Promise<void> {
  await api.post('/auth/reset-request', input);
}

export async function confirmPasswordReset(api: ApiClient, input: PasswordResetConfirmation): Promise<Authentication> {
  return (await api.post<Authentication>('/auth/reset-confirm', input)).data;
}

export async function getCurrentUser(api: ApiClient): Promise<User> {
  return (await api.get<User>('/me')).data;
}

export async function updateCurrentUser(api: ApiClient, patch: UserPatch): Promise<User> {
  return (await api.patch<User>('/me', patch)).data;
}

export async function sendEmailConfirmation(api: ApiClient): Promise<void> {
  await api.post('/me/email-confirmation');
}

export async function deleteCurrentUser(api: ApiClient): Promise<void> {
  await api.delete('/me');
}
