import {
  endpoints,
  type CodeRequest,
  type EndpointResult,
  type SignedIn,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export type CodeTerms = EndpointResult<typeof endpoints.requestCode>;

export function requestCode(body: CodeRequest): Promise<CodeTerms> {
  return send(endpoints.requestCode, { body });
}

export function verifyCode(phone: string, code: string): Promise<SignedIn> {
  return send(endpoints.verifyCode, { body: { phone, code } });
}

export async function fetchIsDemo(signal: AbortSignal): Promise<boolean> {
  return (await send(endpoints.health, { signal })).demo;
}
