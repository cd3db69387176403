import {
  endpoints,
  type CodeAnswer,
  type CodeRequest,
  type CodeTerms,
  type SignedIn,
} from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import { send } from '@/core/api/send';

/** A new code went out; or none did, but an `earlier` one still works; or the gateway is `late`. */
export type CodeDelivery = 'sent' | 'earlier' | 'late';

export async function requestCode(
  body: CodeRequest,
): Promise<CodeTerms & { delivery: CodeDelivery }> {
  try {
    return { ...(await send(endpoints.requestCode, { body })), delivery: 'sent' };
  } catch (error) {
    if (!hasErrorCode(error, 'too_many_requests', 'code_not_sent')) throw error;
    const { codeLength, retryInSeconds = 0 } = error.details;
    if (!codeLength) throw error;
    return {
      codeLength: Number(codeLength),
      resendInSeconds: Number(retryInSeconds),
      delivery: error.code === 'code_not_sent' ? 'late' : 'earlier',
    };
  }
}

export function verifyCode(body: CodeAnswer): Promise<SignedIn> {
  return send(endpoints.verifyCode, { body });
}

export async function fetchIsDemo(signal: AbortSignal): Promise<boolean> {
  return (await send(endpoints.health, { signal })).demo;
}
