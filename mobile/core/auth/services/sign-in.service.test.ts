import { fakeServer, refusal } from '@/testing/fake-server';
import { requestCode } from './sign-in.service';

const request = { phone: '+79000000001', name: 'Анна' };

test('a retry that finds a code already sent goes on to that code', async () => {
  fakeServer(() => refusal('too_many_requests', { retryInSeconds: 44, codeLength: 6 }));
  expect(await requestCode(request)).toEqual({
    codeLength: 6,
    resendInSeconds: 44,
    delivery: 'earlier',
  });
});

test('a slow gateway goes on to the code too, with no wait for another', async () => {
  fakeServer(() => refusal('code_not_sent', { codeLength: 6 }));
  expect(await requestCode(request)).toEqual({
    codeLength: 6,
    resendInSeconds: 0,
    delivery: 'late',
  });
});

test.each(['too_many_requests', 'code_not_sent'] as const)(
  '%s with no code to enter is a refusal',
  async (code) => {
    fakeServer(() => refusal(code, { retryInSeconds: 44 }));
    await expect(requestCode(request)).rejects.toMatchObject({ code });
  },
);
