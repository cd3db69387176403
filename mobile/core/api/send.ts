import type { Endpoint, EndpointResult } from '@yuzhny-stol/contract';
import { currentAccessToken, renewAccessToken } from '@/core/auth/access-token';
import { hasErrorCode } from './api-error';
import { request, type CallInput } from './request';

type CallArguments<E extends Endpoint> =
  object extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>];

/** Calls one of the contract's endpoints as the signed-in user. Fails with an `ApiError`. */
export async function send<E extends Endpoint>(
  endpoint: E,
  ...[given]: CallArguments<E>
): Promise<EndpointResult<E>> {
  const input = (given ?? {}) as CallInput<E>;
  if (endpoint.access === 'public') return request(endpoint, input);

  const accessToken = await currentAccessToken();
  try {
    return await request(endpoint, input, accessToken);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    return request(endpoint, input, await renewAccessToken(accessToken));
  }
}
