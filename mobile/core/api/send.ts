import type { Endpoint, EndpointResult } from '@yuzhny-stol/contract';
import { currentAccessToken, renewAccessToken } from '@/core/auth/access-token';
import { forgetSession, sessionStore, type Session } from '@/core/auth/session';
import { hasErrorCode } from './api-error';
import { request, type CallInput } from './request';

type CallArguments<E extends Endpoint> =
  object extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>];

/**
 * Never settles if the session has ended meanwhile. Even a failure would run the caller's handlers,
 * and put the last user's data, or a message about it, in front of the next one.
 */
function within<Result>(session: Session, work: Promise<Result>): Promise<Result> {
  return work.finally(() => sessionStore.getState() !== session && new Promise(() => undefined));
}

/** Calls one of the contract's endpoints as the signed-in user. Fails with an `ApiError`. */
export async function send<E extends Endpoint>(
  endpoint: E,
  ...[given]: CallArguments<E>
): Promise<EndpointResult<E>> {
  const input = (given ?? {}) as CallInput<E>;
  if (endpoint.access === 'public') return request(endpoint, input);

  const session = sessionStore.getState();
  const accessToken = await within(session, currentAccessToken());
  try {
    return await within(session, request(endpoint, input, accessToken));
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    if (error.details.accountDeleted) await within(session, forgetSession('deletion'));
    const renewed = await within(session, renewAccessToken(accessToken));
    return within(session, request(endpoint, input, renewed));
  }
}
