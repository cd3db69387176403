import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/core/i18n/i18n';
import { DayField } from './day-field';

jest.mock('./icon', () => ({ Icon: () => null }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("the platform's calendar opens on the field's day, and gives back the day that was tapped", () => {
  const onChange = jest.fn();
  render(<DayField label="Последний день" value="2027-03-08" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /Последний день: 8\sмарта/ }));

  const opened = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  const [{ value, onValueChange }] = (opened as jest.Mock).mock.lastCall;
  expect([value.getFullYear(), value.getMonth(), value.getDate()]).toEqual([2027, 2, 8]);

  act(() => onValueChange({}, new Date(2027, 2, 10, 0, 0)));
  act(() => onValueChange({}, new Date(2027, 2, 10, 23, 59)));
  expect(onChange.mock.calls).toEqual([['2027-03-10'], ['2027-03-10']]);
});
