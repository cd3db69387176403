import { endpoints, errorStatuses } from '@yuzhny-stol/contract';
import { ApiError, hasErrorCode } from '@/core/api/api-error';
import { request } from '@/core/api/request';
import { credentials, type Credentials } from './credentials';
import { expireSession, sessionStore } from './session';

/** Refuses to act as anyone but the user on screen, whatever another tab has done. */
async function ownCredentials(): Promise<Credentials> {
  const stored = await credentials.read();
  const { userId } = sessionStore.getState();
  if (stored?.userId === userId) return stored;
  if (userId) sessionStore.setState({ userId: null, expired: true });
  throw new ApiError('unauthorized', errorStatuses.unauthorized);
}

export async function currentAccessToken(): Promise<string> {
  return (await ownCredentials()).accessToken;
}

async function refresh(refusedToken: string): Promise<string> {
  const { userId, accessToken, refreshToken } = await ownCredentials();
  if (accessToken !== refusedToken) return accessToken;

  try {
    const tokens = await request(endpoints.refreshTokens, { body: { refreshToken } });
    // The user may have signed out while the reply was on its way.
    if ((await credentials.read())?.userId === userId)
      await credentials.write({ ...tokens, userId });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    if ((await credentials.read())?.refreshToken === refreshToken) await expireSession();
  }
  return currentAccessToken();
}

let renewal: Promise<string> | undefined;

/** Calls that are refused together share one refresh. Only its refusal ends the session. */
export function renewAccessToken(refusedToken: string): Promise<string> {
  renewal ??= refresh(refusedToken).finally(() => (renewal = undefined));
  return renewal;
}
