import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/core/i18n/i18n';
import { List } from './list';
import type { Paging } from './more-to-come';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(() => onlineManager.setOnline(true));
  jest.useRealTimers();
});

function Rows({ count, paging }: { count: number; paging?: Paging }) {
  return (
    <List
      data={Array.from({ length: count }, (_, index) => ({ id: `row ${index}` }))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      paging={paging}
    />
  );
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('a row that reports its layout after the list has shrunk throws nothing', async () => {
  render(<Rows count={8} />);
  await settle();
  let lastRow = screen.getByText('row 7');
  while (!lastRow.props.onLayout) lastRow = lastRow.parent!;
  const reportLayout = lastRow.props.onLayout;

  screen.rerender(<Rows count={2} />);
  act(() => reportLayout({ nativeEvent: { layout: { width: 360, height: 120 } } }));
  await settle();
  expect(screen.getAllByText(/^row/)).toHaveLength(2);
});

test('a list whose next page failed, or is out of reach, says that it is not whole', async () => {
  const fetchNextPage = jest.fn();
  const paging = { hasNextPage: true, isFetchingNextPage: false, isError: true, fetchNextPage };
  render(<Rows count={30} paging={paging} />);
  await settle();
  expect(screen.getByText(/не весь список: остальное не загрузилось/)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Повторить' }));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);

  act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/не весь список.*когда появится связь/)).toBeTruthy();

  screen.rerender(<Rows count={30} paging={{ ...paging, hasNextPage: false }} />);
  expect(screen.queryByText(/не весь список/)).toBeNull();
});
