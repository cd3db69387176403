import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import '@/core/i18n/i18n';
import { KitProvider } from '../layout/kit-provider';
import { confirm } from './confirm-dialog';
import { Field } from './field';
import { Sheet } from './sheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function ReasonSheet() {
  const [open, setOpen] = useState(true);
  const [reason, setReason] = useState('');
  return (
    <Sheet open={open} onClose={() => setOpen(false)} title="Отказ">
      <Field label="Причина" value={reason} onChangeText={setReason} />
    </Sheet>
  );
}

test("a sheet takes typing, and Android's back button closes it instead of the screen", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  render(<ReasonSheet />, { wrapper: KitProvider });

  fireEvent.changeText(screen.getByLabelText('Причина'), 'Нет курьера');
  expect(screen.getByDisplayValue('Нет курьера')).toBeTruthy();

  const pressBack = listen.mock.lastCall![1] as () => boolean;
  act(() => expect(pressBack()).toBe(true));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByLabelText('Причина')).toBeNull();
});

test('a question that another one replaces is answered no', async () => {
  render(<KitProvider>{null}</KitProvider>);
  const answers: Promise<boolean>[] = [];
  act(() => {
    answers.push(confirm({ title: 'Очистить корзину?', confirmLabel: 'Очистить' }));
    answers.push(confirm({ title: 'Выйти из аккаунта?', confirmLabel: 'Выйти' }));
  });

  fireEvent.press(screen.getByRole('button', { name: 'Выйти' }));
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.queryByText('Выйти из аккаунта?')).toBeNull();
});
