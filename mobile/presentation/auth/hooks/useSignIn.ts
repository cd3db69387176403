import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  CODE_LIFE,
  SECOND,
  type CodeAnswer,
  type CodeRequest,
  type SignedIn,
} from '@yuzhny-stol/contract';
import { serverNow } from '@/core/api/server-clock';
import { requestCode, verifyCode, type CodeDelivery } from '@/core/auth/services/sign-in.service';
import { beginSession } from '@/core/auth/session';
import { useSentCode } from '../store/useSentCode';

async function sendCode({ phone, name }: CodeRequest): Promise<CodeDelivery> {
  const { codeLength, resendInSeconds, delivery } = await requestCode({ phone, name });
  const now = serverNow();
  const times = { resendAt: now + resendInSeconds * SECOND, expiresAt: now + CODE_LIFE };
  useSentCode.setState({ sent: { phone, name, codeLength, delivery, ...times } });
  return delivery;
}

export function useSendCode(): UseMutationResult<CodeDelivery, Error, CodeRequest> {
  return useMutation({ mutationFn: sendCode });
}

/** The guards then swap the sign-in screens for the app. */
export async function finishSignIn(signedIn: SignedIn): Promise<void> {
  await beginSession(signedIn);
  useSentCode.setState({ sent: null });
}

export function useSignIn(): UseMutationResult<void, Error, CodeAnswer> {
  return useMutation({ mutationFn: async (answer) => finishSignIn(await verifyCode(answer)) });
}
