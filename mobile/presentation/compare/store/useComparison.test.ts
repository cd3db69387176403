import { beginSession } from '@/core/auth/session';
import { deviceMemory, memoryKey } from '@/core/device/device-memory';
import { signedInAs } from '@/testing/signed-in';

const ticks = {
  cityId: 'krasnodar',
  ticked: [
    { id: 'gull', name: 'Чайка', logoUrl: null },
    { id: 'stove', name: 'Печь', logoUrl: '/api/images/1' },
  ],
  departed: ['Ларёк'],
  differencesOnly: true,
  amount: 1200,
};

test("the first release's comparison opens with its ticks, amount, dishes and picks", async () => {
  const roll = { id: 1, title: 'Филадельфия', qty: 2, picks: { gull: 'roll', stove: 'light' } };
  const pizza = { id: 3, title: 'Маргарита', qty: 1, picks: { gull: null, stove: 'pizza' } };
  const dinner = [roll, pizza].map((course) => ({ ...course, text: 'как напечатали' }));
  await beginSession(signedInAs('anna'));
  deviceMemory.write(
    memoryKey('personal', 'comparison'),
    JSON.stringify({ version: 1, state: { ...ticks, dinner, giftDeclined: { gull: true } } }),
  );

  const { useComparison } = jest.requireActual('./useComparison');
  expect(useComparison.getState()).toEqual({
    ...ticks,
    dinner: [
      { ...roll, dishId: 'roll' },
      { ...pizza, dishId: 'pizza' },
    ],
  });
});
