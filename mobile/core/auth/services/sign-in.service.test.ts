import { fakeServer, refusal } from '@/testing/fake-server';
import { requestCode } from './sign-in.service';

const request = { phone: '+79000000001', name: 'Анна' };

test('a retry that finds a code already sent goes on to that code', async () => {
  fakeServer(() => refusal('too_many_requests', { retryInSeconds: 44, codeLength: 6 }));
  expect(await requestCode(request)).toEqual({ codeLength: 6, resendInSeconds: 44 });
});

test('any other limit is still a refusal', async () => {
  fakeServer(() => refusal('too_many_requests', { retryInSeconds: 44 }));
  await expect(requestCode(request)).rejects.toMatchObject({ code: 'too_many_requests' });
});
