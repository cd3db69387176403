import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { SECOND, type CodeRequest } from '@yuzhny-stol/contract';
import { serverNow } from '@/core/api/server-clock';
import { requestCode, verifyCode } from '@/core/auth/services/sign-in.service';
import { beginSession } from '@/core/auth/session';
import { useSentCode } from '../store/useSentCode';

async function sendCode({ phone, name }: CodeRequest): Promise<void> {
  const { sent } = useSentCode.getState();
  // Back from the code step with nothing changed: the server would refuse, and the code still holds.
  if (sent?.phone === phone && sent.name === name && serverNow() < sent.resendAt) return;

  const { codeLength, resendInSeconds } = await requestCode({ phone, name });
  useSentCode.setState({
    sent: { phone, name, codeLength, resendAt: serverNow() + resendInSeconds * SECOND },
  });
}

export function useSendCode(): UseMutationResult<void, Error, CodeRequest> {
  return useMutation({ mutationFn: sendCode });
}

/** On success the guards swap the sign-in screens for the app. */
export function useSignIn(): UseMutationResult<void, Error, { phone: string; code: string }> {
  return useMutation({
    mutationFn: async ({ phone, code }) => beginSession(await verifyCode(phone, code)),
    onSuccess: () => useSentCode.setState({ sent: null }),
  });
}
