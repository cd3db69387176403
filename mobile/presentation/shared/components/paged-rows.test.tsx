import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/core/i18n/i18n';
import { PagedRows } from './paged-rows';

test('a long list is drawn a page at a time, down to its last row', () => {
  const items = Array.from({ length: 25 }, (_, index) => index);
  render(<PagedRows items={items}>{(item) => <Text key={item}>Блюдо {item}</Text>}</PagedRows>);
  expect(screen.getAllByText(/Блюдо/)).toHaveLength(20);

  fireEvent.press(screen.getByText('Показать ещё'));
  expect(screen.getAllByText(/Блюдо/)).toHaveLength(25);
  expect(screen.queryByText('Показать ещё')).toBeNull();
});
