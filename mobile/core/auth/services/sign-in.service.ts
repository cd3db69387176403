import {
  endpoints,
  type CodeRequest,
  type EndpointResult,
  type SignedIn,
} from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import { send } from '@/core/api/send';

export type CodeTerms = EndpointResult<typeof endpoints.requestCode>;

export async function requestCode(body: CodeRequest): Promise<CodeTerms> {
  try {
    return await send(endpoints.requestCode, { body });
  } catch (error) {
    // A retry after a lost reply comes too soon for a new code, but the first one is on its way.
    if (!hasErrorCode(error, 'too_many_requests') || !error.details.codeLength) throw error;
    const { codeLength, retryInSeconds } = error.details;
    return { codeLength: Number(codeLength), resendInSeconds: Number(retryInSeconds) };
  }
}

export function verifyCode(phone: string, code: string): Promise<SignedIn> {
  return send(endpoints.verifyCode, { body: { phone, code } });
}

export async function fetchIsDemo(signal: AbortSignal): Promise<boolean> {
  return (await send(endpoints.health, { signal })).demo;
}
