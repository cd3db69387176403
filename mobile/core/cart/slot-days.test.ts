import { groupSlotsByDay } from './slot-days';

test('a day ends at midnight in Moscow', () => {
  const slots = [
    '2027-03-08T20:30:00.000Z',
    '2027-03-08T21:00:00.000Z',
    '2027-03-09T09:00:00.000Z',
  ];
  expect(groupSlotsByDay(slots)).toEqual([
    { date: '2027-03-08', slots: slots.slice(0, 1) },
    { date: '2027-03-09', slots: slots.slice(1) },
  ]);
});
