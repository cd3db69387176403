import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import '@/core/i18n/i18n';
import { KitProvider } from '../layout/kit-provider';
import { OptionSheet } from './option-sheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Sorting() {
  const [open, setOpen] = useState(true);
  const [sort, setSort] = useState('rating');
  return (
    <>
      <Text>sorted by {sort}</Text>
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Сортировка"
        options={[
          { value: 'rating', label: 'По рейтингу' },
          { value: 'time', label: 'По времени' },
        ]}
        value={sort}
        onChange={setSort}
      />
    </>
  );
}

test('a picked option is marked at once, then handed on, and the sheet leaves', async () => {
  render(<Sorting />, { wrapper: KitProvider });
  const behindSheet = { includeHiddenElements: true };

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'По времени' })));
  expect(screen.getByRole('radio', { name: 'По времени' })).toBeChecked();
  expect(screen.getByText('sorted by rating', behindSheet)).toBeTruthy();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('sorted by time')).toBeTruthy();
  expect(screen.queryByRole('radio')).toBeNull();
});
