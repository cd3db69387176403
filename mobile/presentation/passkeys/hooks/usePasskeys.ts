import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/core/api/api-error';
import { beginSession } from '@/core/auth/session';
import {
  addPasskey,
  fetchAuthenticator,
  verifyPasskey,
} from '@/core/passkeys/services/passkeys.service';
import { queryKeys } from '@/core/query/query-keys';
import type { Authenticator } from '@/helpers/adapters/authenticator';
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
  });
}

export function usePasskeySignIn(): PasskeyMutation {
  const { t } = useTranslation('account', { keyPrefix: 'passkey' });
  return useMutation({
    mutationFn: async (authenticator) => beginSession(await verifyPasskey(authenticator)),
    onError: explainWith(t('notUsed')),
  });
}
