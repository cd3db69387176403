import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '@/core/i18n/i18n';
import { KitProvider } from '../layout/kit-provider';
import { Button } from './button';
import { Stepper } from './stepper';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

function tap(name: string | RegExp, pageY = 700) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 200, pageY } });
}

test('the second half of a double tap does not reach what took the place of the first', () => {
  const [order, cancel] = [jest.fn(), jest.fn()];
  render(<Button label="Подтвердить" onPress={order} />, { wrapper: KitProvider });
  tap('Подтвердить');
  tap('Подтвердить', 705);
  screen.rerender(<Button label="Отменить" onPress={cancel} />);
  act(() => jest.advanceTimersByTime(300));
  tap('Отменить', 690);
  expect(order).toHaveBeenCalledTimes(1);
  expect(cancel).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(300));
  tap('Отменить');
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('quick taps count when they are far apart, or on a stepper', () => {
  const onTap = jest.fn();
  render(
    <>
      <Button label="Добавить" onPress={onTap} />
      <Stepper name="Борщ" value={1} onChange={onTap} />
    </>,
    { wrapper: KitProvider },
  );
  tap('Добавить', 100);
  tap('Добавить', 200);
  tap(/^Больше/, 300);
  tap(/^Больше/, 300);
  expect(onTap).toHaveBeenCalledTimes(4);
});

test('a busy button keeps its label for a screen reader', () => {
  render(<Button label="Подтвердить" detail="600 ₽" loading />);
  expect(screen.getByLabelText('Подтвердить 600 ₽')).toBeBusy();
});
