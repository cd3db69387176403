import { appendFile } from 'node:fs/promises';
import { unescape } from 'node:querystring';
import { SECOND, toIso } from '@yuzhny-stol/contract';
import type { Clock } from '../platform/clock';
import { OWNER_ONLY } from '../platform/durable-files';
import { isGatewayTemplate } from '../platform/environment';
import { Refusal } from '../platform/refusal';

export type CodeSender = (phone: string, code: string) => Promise<void>;

/** The gateway did not answer in time, so the message may still arrive. */
export class UnconfirmedSend extends Refusal {
  override readonly cause = new Error('The code gateway timed out');

  constructor() {
    super('code_not_sent', 'The code is late; enter it if it arrives, or try again');
  }
}

function notSent(why: string): Refusal {
  const refusal = new Refusal('code_not_sent', 'The code could not be sent; try again');
  return Object.assign(refusal, { cause: new Error(`The code gateway ${why}`) });
}

function failWithoutAnswer({ name, cause }: Error & { cause?: { code?: string } }): never {
  if (name === 'TimeoutError') throw new UnconfirmedSend();
  throw notSent(`is out of reach (${cause?.code ?? name})`);
}

type Message = Record<'phone' | 'code' | 'text', string>;

function fillIn(template: string, message: Message): string {
  return template.replace(/\{(phone|code|text)\}/g, (_, field: keyof Message) =>
    encodeURIComponent(message[field]),
  );
}

function requestTo(address: string, message: Message): Request {
  const url = new URL(fillIn(address, message));
  const headers = new Headers();
  if (url.username) {
    const login = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${login.toString('base64')}`);
    url.username = url.password = '';
  }
  if (isGatewayTemplate(address)) return new Request(url, { headers });
  headers.set('content-type', 'application/json');
  return new Request(url, { method: 'POST', headers, body: JSON.stringify(message) });
}

/** Gateways often pass their provider's refusal on with status 200. */
const failureReports = [
  /^\s*(error|fail)/i,
  /"(status|result)"\s*:\s*"(error|fail)/i,
  /"(ok|success)"\s*:\s*false/,
  /"error"\s*:\s*(true|"[^"]|\{\s*")/,
];

function checkAnswer(answer: string, ok: RegExp | undefined): void {
  if (ok) {
    if (!ok.test(answer)) throw notSent('gave an answer that CODE_GATEWAY_OK does not match');
  } else if (failureReports.some((report) => report.test(answer))) {
    throw notSent('reported a failure in its answer');
  }
}

interface Gateway {
  /** A template is filled in and fetched; any other gets a POST. A login becomes Basic auth. */
  address: string;
  /** What the answer matches when the message is sent. Without it, any but a plain failure. */
  ok?: RegExp;
  timeoutMs?: number;
}

export function gatewaySender({ address, ok, timeoutMs = 5 * SECOND }: Gateway): CodeSender {
  return async (phone, code) => {
    // Within 70 characters, which is one SMS in Cyrillic.
    const text = `Код для входа в «Южный стол»: ${code}. Никому его не сообщайте.`;
    const response = await fetch(requestTo(address, { phone, code, text }), {
      // A code goes to the configured address and nowhere else.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch(failWithoutAnswer);
    const answer = await response.text().catch(failWithoutAnswer);
    if (!response.ok) throw notSent(`answered ${response.status}`);
    checkAnswer(answer, ok);
  };
}

/** For a service without a gateway: whoever runs it reads the codes from this file. */
export function fileSender(file: string, clock: Clock): CodeSender {
  return (phone, code) =>
    appendFile(file, `${toIso(clock()).slice(0, 19)}Z  ***${phone.slice(-4)}  ${code}\n`, {
      mode: OWNER_ONLY.file,
    });
}
