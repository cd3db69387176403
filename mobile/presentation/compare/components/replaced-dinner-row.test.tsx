import { fireEvent, render, screen } from '@testing-library/react-native';
import type { Course } from '@/core/compare/dinner';
import { openInTable } from '../lib/dinner-actions';
import { useComparison } from '../store/useComparison';
import { ReplacedDinnerRow } from './replaced-dinner-row';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const course = (id: string): Course => ({ id, dishId: id, title: id, qty: 1 });
const undo = () => screen.queryByRole('button', { name: 'Вернуть' });

function openTableWith(...dinner: Course[]) {
  useComparison.setState({ dinner: [course('soup')] });
  openInTable([], dinner);
  return render(<ReplacedDinnerRow />);
}

test("the dinner that a cart's dishes replaced can be brought back, once", () => {
  openTableWith(course('pizza'));
  fireEvent.press(undo()!);
  expect(useComparison.getState().dinner).toEqual([course('soup')]);
  expect(undo()).toBeNull();
});

test('the offer ends when the table is left', () => {
  const table = openTableWith(course('pizza'));
  expect(undo()).not.toBeNull();
  table.unmount();
  render(<ReplacedDinnerRow />);
  expect(undo()).toBeNull();
});

test('nothing is offered when no dish was lost', () => {
  openTableWith(course('soup'), course('pizza'));
  expect(undo()).toBeNull();
});
