import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { signInByCode } from '../auth/sign-in';
import { fixedCode } from './fixed-code';

const server = useTestServer();
const codes = fixedCode();
const signIn = (phone: string, code: string) =>
  signInByCode(server.context, codes, { phone, code }, 'here');

test('0000, and nothing else, signs in any phone, with no wait between codes', async () => {
  const phone = '+70000000001';
  for (let turn = 0; turn < 12; turn += 1) {
    const terms = await codes.issue(server.context, { phone, name: 'Вера' }, 'here');
    expect(terms).toEqual({ codeLength: 4, resendInSeconds: 0 });
    await expect(signIn(phone, '1111')).rejects.toMatchObject({ code: 'wrong_code' });
  }
  await codes.issue(server.context, { phone, name: 'Грубость' }, 'elsewhere');
  expect((await signIn(phone, '0000')).user).toMatchObject({ name: 'Вера', pointsBalance: 1000 });
});

test('a phone that asked for no code signs in as a guest', async () => {
  expect((await signIn(server.newPhone(), '0000')).user.name).toBe('Гость');
});
