import { act, render } from '@testing-library/react-native';
import type { GestureResponderEvent } from 'react-native';
import { admitTap } from '../lib/double-tap';
import { DoubleTapShield } from './double-tap-shield';

const tap = { nativeEvent: { pageX: 100, pageY: 700 } } as GestureResponderEvent;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('three quick taps count as one, and a fourth gets through', async () => {
  await render(<DoubleTapShield />);
  const counted: boolean[] = [];
  while (counted.length < 4) {
    await act(() => void counted.push(admitTap(tap)));
    await act(() => void jest.advanceTimersByTime(300));
  }
  expect(counted).toEqual([true, false, false, true]);
});
