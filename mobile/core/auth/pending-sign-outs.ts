import { endpoints } from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import { request } from '@/core/api/request';
import { secretStorage } from '@/helpers/adapters/secret-storage';

/** The refresh tokens of sessions that have left this device, but that the server still holds. */
const KEY = 'pending-sign-outs';

async function readPending(): Promise<string[]> {
  return JSON.parse((await secretStorage.read(KEY)) ?? '[]');
}

function writePending(tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? secretStorage.write(KEY, JSON.stringify(tokens))
    : secretStorage.remove(KEY);
}

export async function queueSignOut(refreshToken: string): Promise<void> {
  await writePending([...(await readPending()), refreshToken]);
}

/** True once the session is gone from the server, whoever ended it. */
async function revoke(refreshToken: string): Promise<boolean> {
  try {
    const { accessToken } = await request(endpoints.refreshTokens, { body: { refreshToken } });
    await request(endpoints.signOut, {}, accessToken);
    return true;
  } catch (error) {
    return hasErrorCode(error, 'unauthorized');
  }
}

/** What the server does not take now stays for the next time. */
export async function sendSignOuts(): Promise<void> {
  for (const token of await readPending()) {
    if (!(await revoke(token))) return;
    await writePending((await readPending()).filter((other) => other !== token));
  }
}
