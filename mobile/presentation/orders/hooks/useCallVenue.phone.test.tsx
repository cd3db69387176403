import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { endpoints, MINUTE } from '@yuzhny-stol/contract';
import { Linking } from 'react-native';
import { beginSession } from '@/core/auth/session';
import { queryClient } from '@/core/query/query-client';
import { showToast } from '@/presentation/theme/components/toast';
import { fakeServer } from '@/testing/fake-server';
import { signedInAs } from '@/testing/signed-in';
import { useCallVenue } from './useCallVenue';

jest.mock('@/presentation/theme/components/toast', () => ({ showToast: jest.fn() }));

const openURL = jest.spyOn(Linking, 'openURL');

/** Returns what reached the server. */
async function tapCall() {
  const calls = fakeServer(() => ({}));
  const { result } = renderHook(useCallVenue, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await act(async () => {
    result.current({ id: 'venue', phone: '+70001234567' });
    await jest.advanceTimersByTimeAsync(0);
  });
  return calls.map(({ url, data }) => [url, JSON.parse(data)]);
}

beforeEach(async () => {
  jest.clearAllMocks();
  openURL.mockResolvedValue(true);
  await beginSession(signedInAs('anna'));
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("Call opens the dialer with the venue's number, and logs a stub", async () => {
  expect(await tapCall()).toEqual([[endpoints.logPhoneOrder.path, { venueId: 'venue' }]]);
  expect(openURL.mock.calls).toEqual([['tel:+70001234567']]);
  expect(showToast).not.toHaveBeenCalled();
});

test('dialling again within a minute logs nothing more', async () => {
  await tapCall();
  expect(await tapCall()).toEqual([]);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await tapCall()).toHaveLength(1);
  expect(openURL).toHaveBeenCalledTimes(3);
});

test('offline it still opens the dialer, logs nothing, and says so', async () => {
  onlineManager.setOnline(false);
  expect(await tapCall()).toEqual([]);
  expect(openURL.mock.calls).toEqual([['tel:+70001234567']]);
  expect(showToast).toHaveBeenCalledWith(
    'Звонок не записан в историю заказов',
    expect.objectContaining({ detail: 'Нет соединения' }),
  );
});

test('a device with no dialer shows the number', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await tapCall();
  expect(showToast).toHaveBeenCalledWith(expect.any(String), { detail: '+7 000 123-45-67' });
});
