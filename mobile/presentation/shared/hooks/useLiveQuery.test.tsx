import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { queryClient } from '@/core/query/query-client';
import { POLL_EVERY } from '@/core/query/refresh-at';
import { useLiveQuery } from './useLiveQuery';
import { ScreenInFrontContext } from './useScreenInFront';

const askPrice = jest.fn();

function Price() {
  return <Text>{useLiveQuery<number>({ queryKey: ['price'], queryFn: askPrice }).data}</Text>;
}

const menuScreen = (inFront: boolean) => (
  <QueryClientProvider client={queryClient}>
    <ScreenInFrontContext value={inFront}>
      <Price />
    </ScreenInFrontContext>
  </QueryClientProvider>
);
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen follows changes while it is in front, rests while covered, and catches up', async () => {
  askPrice.mockResolvedValue(450);
  render(menuScreen(true));
  await pass(10);
  askPrice.mockResolvedValue(490);
  await pass(POLL_EVERY);
  expect(screen.getByText('490')).toBeTruthy();

  screen.rerender(menuScreen(false));
  askPrice.mockResolvedValue(520);
  await pass(5 * POLL_EVERY);
  expect(askPrice).toHaveBeenCalledTimes(2);

  screen.rerender(menuScreen(true));
  await pass(10);
  expect(screen.getByText('520')).toBeTruthy();
});
