import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Passkey } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/core/api/api-error';
import {
  addPasskey,
  fetchAuthenticator,
  fetchPasskeys,
  removePasskey,
  verifyPasskey,
} from '@/core/passkeys/services/passkeys.service';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import type { Authenticator } from '@/helpers/adapters/authenticator';
import { finishSignIn } from '@/presentation/auth/hooks/useSignIn';
import { showError } from '@/presentation/shared/lib/errors';
import { showToast } from '@/presentation/theme/components/toast';

type PasskeyMutation = UseMutationResult<void, Error, Authenticator>;

/** Null until it is known that this device can use our passkeys. */
export function useAuthenticator(): Authenticator | null {
  const { data } = useQuery({
    queryKey: queryKeys.authenticator,
    queryFn: ({ signal }) => fetchAuthenticator(signal),
    staleTime: Infinity,
  });
  return data ?? null;
}

/** Read anew at each opening, since another device may have added one. */
export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery({
    queryKey: queryKeys.passkeys,
    queryFn: ({ signal }) => fetchPasskeys(signal),
    staleTime: 0,
  });
}

/** After a failure too: its reply may be all that was lost. */
function renewPasskeys(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.passkeys });
}

export function useRemovePasskey(): UseMutationResult<Passkey, Error, string> {
  const { t } = useTranslation('account', { keyPrefix: 'passkey' });
  return useMutation<Passkey, Error, string>({
    mutationFn: removePasskey,
    onSuccess: () => showToast(t('removal.done'), { tone: 'success' }),
    onError: showError,
    onSettled: renewPasskeys,
  });
}

/** For privacy a device does not say whether the user declined or had no passkey. */
function explainWith(deviceFailure: string): (error: Error) => void {
  return (error) => (error instanceof ApiError ? showError(error) : showToast(deviceFailure));
}

export function useAddPasskey(): PasskeyMutation {
  const { t } = useTranslation('account', { keyPrefix: 'passkey' });
  return useMutation({
    mutationFn: addPasskey,
    onSuccess: () => showToast(t('added'), { tone: 'success' }),
    onError: explainWith(t('notAdded')),
    onSettled: renewPasskeys,
  });
}

export function usePasskeySignIn(): PasskeyMutation {
  const { t } = useTranslation('account', { keyPrefix: 'passkey' });
  return useMutation({
    mutationFn: async (authenticator) => finishSignIn(await verifyPasskey(authenticator)),
    onError: explainWith(t('notUsed')),
  });
}
