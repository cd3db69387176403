import { act, render, screen } from '@testing-library/react-native';
import { beginSession, expireSession } from '@/core/auth/session';
import '@/core/i18n/i18n';
import { createSessionStore } from '@/presentation/shared/store/create-session-store';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { showToast } from '@/presentation/theme/components/toast';
import { KitProvider } from '@/presentation/theme/layout/kit-provider';
import { signedInAs } from '@/testing/signed-in';
import './useSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const passTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a toast, an open question and a store in memory end with the session', async () => {
  const useSearch = createSessionStore('');
  await beginSession(signedInAs('anna'));
  render(<KitProvider>{null}</KitProvider>);
  await passTime(100);
  let answer: Promise<boolean> | undefined;
  act(() => {
    useSearch.setState('борщ');
    showToast('Заказ № 1001 принят');
    answer = confirm({ title: 'Отменить заказ?', confirmLabel: 'Отменить' });
  });
  await passTime(100);
  const leftovers = () => screen.queryAllByText(/№ 1001|Отменить заказ/, { hidden: true });
  expect(leftovers()).toHaveLength(2);

  await act(expireSession);
  await passTime(1000);

  expect(leftovers()).toHaveLength(0);
  expect([await answer, useSearch.getState()]).toEqual([false, '']);
});
