import type { OrderStatus } from '@yuzhny-stol/contract';
import { beginSession } from '@/core/auth/session';
import { dropConnection, fakeServer } from '@/testing/fake-server';
import { orderIn } from '@/testing/orders';
import { signedInAs } from '@/testing/signed-in';
import { cancelAndConfirm } from './cancel-order';

function loseReplyLeaving(status: OrderStatus) {
  fakeServer(({ url }) =>
    url?.endsWith('/cancel') ? dropConnection() : { data: orderIn(status) },
  );
}

beforeEach(() => beginSession(signedInAs('anna')));

test('a cancellation that went through succeeds, though its reply was lost', async () => {
  loseReplyLeaving('cancelled');
  await expect(cancelAndConfirm('order')).resolves.toMatchObject({ status: 'cancelled' });
});

test('one that never arrived fails for want of a connection', async () => {
  loseReplyLeaving('submitted');
  await expect(cancelAndConfirm('order')).rejects.toMatchObject({ code: 'offline' });
});
