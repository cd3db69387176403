import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/core/i18n/i18n';
import { useFormat } from './useFormat';

function Due() {
  return <Text>{useFormat().dayAndTime('2027-03-09T12:00:00+03:00')}</Text>;
}

afterEach(() => jest.useRealTimers());

test('"tomorrow" becomes "today" on a screen left open across Moscow\'s midnight', () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-08T23:59:50+03:00') });
  render(<Due />);
  expect(screen.getByText('завтра 12:00')).toBeTruthy();
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.getByText('сегодня 12:00')).toBeTruthy();
});
