import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Fastify from 'fastify';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { useScratchFolder } from '../../testing/scratch-folder';
import { readEnvironment } from '../platform/environment';
import { fileSender, gatewaySender, UnconfirmedSend } from './code-senders';

const [PHONE, CODE] = ['+79001234567', '123456'];
const UNREACHABLE = '+79000000000';
const TEXT = 'Код для входа в «Южный стол»: 123456. Никому его не сообщайте.';

const folder = useScratchFolder();
let received: unknown[] = [];
beforeEach(() => void (received = []));

type Asked = { Querystring: Record<string, string>; Params: Record<string, string> };
const gateway = Fastify({ forceCloseConnections: true })
  .post<Asked>('/own/:outcome', ({ params: { outcome }, headers, body }, reply) => {
    received.push({ login: headers.authorization, body });
    if (outcome === 'cut') reply.raw.destroy();
    else if (outcome === 'error') reply.send({ status: 'ERROR' });
    else if (outcome !== 'hang') reply.code(Number(outcome)).header('location', '/own/200').send();
  })
  .post<Asked>('/says', async ({ query }) => query.answer)
  // Two providers' formats. Both answer a failure with status 200.
  .get<Asked>('/sms/send', async ({ query: { api_id, to = '', msg } }) => {
    if (api_id !== 'key')
      return { status: 'ERROR', status_code: 200, status_text: 'Неверный ключ' };
    const sent = { status: 'OK', status_code: 100, sms_id: '000000-10000000' };
    const refused = { status: 'ERROR', status_code: 207, status_text: 'Нет маршрута' };
    if (to !== UNREACHABLE) received.push({ to, text: msg });
    const sms = { [to.replace('+', '')]: to === UNREACHABLE ? refused : sent };
    return { status: 'OK', status_code: 100, sms, balance: 4122.56 };
  })
  .get<Asked>('/sys/send.php', async ({ query: { login, psw, phones, mes } }) => {
    if (login !== 'stol' || psw !== 'key') return 'ERROR = 2 (authorise error)';
    if (phones === UNREACHABLE) return 'ERROR = 7 (invalid number), ID - 541';
    received.push({ to: phones, text: mes });
    return 'OK - 1 SMS, ID - 542';
  });
const { host } = new URL(await gateway.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => gateway.close());

/** From the settings as a deployer types them. */
function senderFor(address: string, ok?: string, timeoutMs?: number) {
  const typed = readEnvironment({ CODE_GATEWAY_URL: address, CODE_GATEWAY_OK: ok });
  return gatewaySender({ address: typed.CODE_GATEWAY_URL!, ok: typed.CODE_GATEWAY_OK, timeoutMs });
}

const refusedBecause = (why: string) => ({
  code: 'code_not_sent',
  cause: { message: expect.stringContaining(why) },
});

describe("the deployer's own gateway", () => {
  test('gets the phone, the code and a text of one SMS, with the login of its address', async () => {
    await senderFor(`http://stol:p%40ss@${host}/own/204`)(PHONE, CODE);
    expect(received).toEqual([
      { login: `Basic ${btoa('stol:p@ss')}`, body: { phone: PHONE, code: CODE, text: TEXT } },
    ]);
    expect(TEXT.length).toBeLessThanOrEqual(70);
  });

  test('gets a password with a bare percent sign as it was typed', async () => {
    await senderFor(`http://stol:50%@${host}/own/204`)(PHONE, CODE);
    expect(received).toMatchObject([{ login: `Basic ${btoa('stol:50%')}` }]);
  });

  test.each([
    ['500', 'answered 500'],
    ['307', 'answered 307'],
    ['cut', 'out of reach'],
    ['error', 'CODE_GATEWAY_OK'],
  ])('that fails with %s is a clear refusal', async (outcome, why) => {
    const sending = senderFor(`http://${host}/own/${outcome}`, '"status":"OK"')(PHONE, CODE);
    await expect(sending).rejects.toMatchObject(refusedBecause(why));
    await expect(sending).rejects.not.toBeInstanceOf(UnconfirmedSend);
  });

  const saying = (answer: string, ok?: string) =>
    senderFor(`http://${host}/says?answer=${encodeURIComponent(answer)}`, ok)(PHONE, CODE);

  test.each([
    '{"status":"ERROR"}',
    '{ "result": "failed" }',
    '{"success":false}',
    '{"error":"no money","error_code":3}',
    '{"error":{"code":3}}',
    'ERROR = 3 (no money)',
  ])('that answers 200 %s has not sent, with no CODE_GATEWAY_OK', async (answer) => {
    await expect(saying(answer)).rejects.toMatchObject(refusedBecause('reported a failure'));
  });

  test.each(['', 'OK', '{"status":"queued","error":null}', '{"ok":true,"error":"","failed":0}'])(
    'that answers 200 %j has sent',
    (answer) => expect(saying(answer)).resolves.toBeUndefined(),
  );

  test('is judged by CODE_GATEWAY_OK alone, once that is set', () =>
    expect(saying('{"id":7,"error":"none"}', '"id"')).resolves.toBeUndefined());

  test('that times out may still have sent the code', async () => {
    const sending = senderFor(`http://${host}/own/hang`, undefined, 20)(PHONE, CODE);
    await expect(sending).rejects.toBeInstanceOf(UnconfirmedSend);
  });
});

describe.each([
  ['in JSON', '/sms/send?api_id=key&to={phone}&msg={text}&json=1', '"sms_id"'],
  ['in text', '/sys/send.php?login=stol&psw=key&phones={phone}&mes={text}&charset=utf-8', '^OK'],
])('a provider that answers %s', (_, path, ok) => {
  const template = `http://${host}${path}`;

  test('gets the phone and the text whole', async () => {
    await senderFor(template, ok)(PHONE, CODE);
    expect(received).toEqual([{ to: PHONE, text: TEXT }]);
  });

  test.each([
    ['the key', template.replace('=key', '=old'), PHONE],
    ['the number', template, UNREACHABLE],
  ])('has not sent when it refuses %s', async (_what, address, phone) => {
    await expect(senderFor(address, ok)(phone, CODE)).rejects.toMatchObject(
      refusedBecause('CODE_GATEWAY_OK'),
    );
  });
});

test('the file is private, and holds only the end of the phone', async () => {
  const file = join(folder, 'codes.txt');
  await fileSender(file, () => 0)(PHONE, '000123');
  expect(readFileSync(file, 'utf8')).toBe('1970-01-01T00:00:00Z  ***4567  000123\n');
  expect(statSync(file).mode & 0o777).toBe(0o600);
});
