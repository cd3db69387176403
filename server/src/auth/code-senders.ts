import { appendFile } from 'node:fs/promises';
import { unescape } from 'node:querystring';
import { SECOND, toIso } from '@yuzhny-stol/contract';
import type { Clock } from '../platform/clock';
import { OWNER_ONLY } from '../platform/durable-files';
import { Refusal } from '../platform/refusal';
import type { CodeSender } from './codes';

function notSent(why: string): Refusal {
  const refusal = new Refusal('code_not_sent', 'The code could not be sent; try again');
  return Object.assign(refusal, { cause: new Error(`The code gateway ${why}`) });
}

/** Posts `{phone, code}` to the deployer's gateway. A login in its address becomes Basic auth. */
export function gatewaySender(address: string, timeoutMs = 5 * SECOND): CodeSender {
  const url = new URL(address);
  const headers = new Headers({ 'content-type': 'application/json' });
  if (url.username) {
    const login = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${login.toString('base64')}`);
    url.username = url.password = '';
  }
  return async (phone, code) => {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ phone, code }),
      // A code goes to the configured address and nowhere else.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch(({ name, cause }: Error & { cause?: { code?: string } }) => {
      throw notSent(
        name === 'TimeoutError' ? 'timed out' : `is out of reach (${cause?.code ?? name})`,
      );
    });
    await response.body?.cancel();
    if (!response.ok) throw notSent(`answered ${response.status}`);
  };
}

/** For a service without a gateway: whoever runs it reads the codes from this file. */
export function fileSender(file: string, clock: Clock): CodeSender {
  return (phone, code) =>
    appendFile(file, `${toIso(clock()).slice(0, 19)}Z  ***${phone.slice(-4)}  ${code}\n`, {
      mode: OWNER_ONLY.file,
    });
}
