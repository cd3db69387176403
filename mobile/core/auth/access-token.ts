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
  if (userId) sessionStore.setState({ userId: null, endedBy: 'expiry' });
  throw new ApiError('unauthorized', errorStatuses.unauthorized);
}

export async function currentAccessToken(): Promise<string> {
  return (await ownCredentials()).accessToken;
}

async function refresh(refusedToken: string): Promise<string> {
  const { userId, accessToken, refreshToken } = await ownCredentials();
  if (accessToken !== refusedToken) return accessToken;

  // The user may sign out, or in again, while the reply is on its way.
  const stillStored = async (): Promise<boolean> =>
    (await credentials.read())?.refreshToken === refreshToken;
  try {
    const tokens = await request(endpoints.refreshTokens, { body: { refreshToken } });
    if (await stillStored()) await credentials.write({ ...tokens, userId });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    if (await stillStored()) await expireSession();
  }
  return currentAccessToken();
}

const renewals = new Map<string, Promise<string>>();

/** Calls that are refused together share one refresh. Only its refusal ends the session. */
export function renewAccessToken(refusedToken: string): Promise<string> {
  const renewal =
    renewals.get(refusedToken) ??
    refresh(refusedToken).finally(() => renewals.delete(refusedToken));
  renewals.set(refusedToken, renewal);
  return renewal;
}
