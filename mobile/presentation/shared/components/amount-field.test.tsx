import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { create } from 'zustand';
import '@/core/i18n/i18n';
import { AmountField } from './amount-field';

const useAmount = create<{ amount: number | null }>(() => ({ amount: 1000 }));
const setAmount = (amount: number | null) => useAmount.setState({ amount });

function StoredAmount() {
  return <AmountField label="Сумма" value={useAmount().amount} onChange={setAmount} />;
}

test('typed text is reported after a pause, and gives way to an amount set elsewhere', () => {
  jest.useFakeTimers();
  render(<StoredAmount />);

  fireEvent.changeText(screen.getByLabelText('Сумма'), '1250,00');
  expect(useAmount.getState().amount).toBe(1000);
  act(() => jest.advanceTimersByTime(1000));
  expect(useAmount.getState().amount).toBe(1250);
  expect(screen.getByDisplayValue('1250,00')).toBeTruthy();

  act(() => setAmount(1000));
  expect(screen.getByDisplayValue('1 000')).toBeTruthy();
  jest.useRealTimers();
});
