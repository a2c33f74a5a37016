import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type {
  Authentication,
  PasswordResetConfirmation,
  PasswordResetRequest,
  SignInInput,
  SignUpInput,
  User,
  UserPatch,
} from '@/domain/apiTypes';
import * as accountApi from '@/services/api/account';
import type { ApiClient } from '@/services/api/client';
import { transientQueryOptions } from '@/services/api/queryClient';
import { getDeviceTimeZone } from '@/utils/time';
import { useCurrentUser } from './useCurrentUser';
import { useServices } from './useServices';

function useAuthentication<Input>(
  authenticate: (api: ApiClient, input: Input) => Promise<Authentication>,
): UseMutationResult<void, Error, Input> {
  const { api, auth } = useServices();
  return useMutation({
    mutationFn: async (input) => auth.signIn(await authenticate(api, input)),
    meta: { hasInlineError: true },
  });
}

export function useSignUp(): UseMutationResult<void, Error, SignUpInput> {
  return useAuthentication(accountApi.signUp);
}

export function useSignIn(): UseMutationResult<void, Error, SignInInput> {
  return useAuthentication(accountApi.signIn);
}

export function useConfirmPasswordReset(): UseMutationResult<void, Error, PasswordResetConfirmation> {
  return useAuthentication(accountApi.confirmPasswordReset);
}

export function useRequestPasswordReset(): UseMutationResult<void, Error, PasswordResetRequest> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (input) => accountApi.requestPasswordReset(api, input),
    meta: { hasInlineError: true },
  });
}

export function useSendEmailConfirmation(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({ mutationFn: () => accountApi.sendEmailConfirmation(api) });
}

export function useUpdateCurrentUser({ hasInlineError = false } = {}): UseMutationResult<void, Error, UserPatch> {
  const { api, auth } = useServices();
  return useMutation({
    mutationFn: async (patch) => auth.updateUser(await accountApi.updateCurrentUser(api, patch)),
    meta: { hasInlineError, invalidates: ['profiles', 'groups', 'events', 'leaderboards'] },
  });
}

type SettingsPatch = Pick<UserPatch, 'unit' | 'ghostMode' | 'emailNoticesEnabled'>;

/** user shows a change at once, and goes back if saving it fails. */
export function useAccountSettings(): { user: User; changeSettings: (patch: SettingsPatch) => void } {
  const { mutate, isPending, variables } = useUpdateCurrentUser();
  const pendingPatch: SettingsPatch = isPending ? variables : {};
  return { user: { ...useCurrentUser(), ...pendingPatch }, changeSettings: mutate };
}

/** Keeps the stored user current, and the account's time zone equal to the phone's. */
export function useAccountRefresh(): void {
  const { api, auth } = useServices();
  useQuery({
    ...transientQueryOptions,
    queryKey: ['account'],
    queryFn: async ({ signal }) => {
      const user = await accountApi.getCurrentUser(api);
      if (!signal.aborted) await auth.updateUser(user);
      const timeZone = getDeviceTimeZone();
      if (user.timeZone !== timeZone) await auth.updateUser(await accountApi.updateCurrentUser(api, { timeZone }));
      return user;
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { auth } = useServices();
  return useMutation({ mutationFn: () => auth.deleteAccount() });
}
