import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/core/i18n/i18n';
import { sendQuickEdit } from '@/core/menu-editor/services/menu-editor.service';
import { queryClient } from '@/core/query/query-client';
import { useEditedMenu, useQuickEdit } from '../hooks/useEditedMenu';
import { StockSwitch } from './stock-switch';

jest.mock('@/core/menu-editor/services/menu-editor.service');
jest.mock('@/presentation/theme/components/toast');
jest.mock('@/presentation/venue-facts/hooks/useVenuePage', () => {
  const data = { categories: [{ dishes: [{ id: 'soup', available: true }] }], optionGroups: [] };
  return { useVenuePage: () => ({ data }) };
});

function Menu() {
  const { id, available } = useEditedMenu('venue').data!.categories[0]!.dishes[0]!;
  const soup = { kind: 'dish', venueId: 'venue', id, name: 'Борщ', available } as const;
  return (
    <>
      <Text>{available ? 'on sale' : 'sold out'}</Text>
      <StockSwitch {...soup} onQuickEdit={useQuickEdit()} />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the switch moves before the list, stays while the list follows, and returns if refused', async () => {
  let refuse = (_error: Error): void => {};
  jest.mocked(sendQuickEdit).mockReturnValue(new Promise((_, reject) => (refuse = reject)));
  render(
    <QueryClientProvider client={queryClient}>
      <Menu />
    </QueryClientProvider>,
  );

  fireEvent.press(screen.getByRole('switch'));
  expect(screen.getByText('on sale')).toBeTruthy();
  for (let tick = 0; tick < 10; tick += 1) {
    expect(screen.getByRole('switch')).not.toBeChecked();
    await act(async () => jest.advanceTimersToNextTimer());
  }
  expect(screen.getByText('sold out')).toBeTruthy();

  refuse(new Error('refused'));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByRole('switch')).toBeChecked();
});
