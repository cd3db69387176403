import { moscowClock } from '@yuzhny-stol/contract';

export interface SlotDay {
  /** The date in Moscow, as `2027-03-08`. */
  date: string;
  slots: [string, ...string[]];
}

export function groupSlotsByDay(slots: readonly string[]): SlotDay[] {
  const days: SlotDay[] = [];
  for (const slot of slots) {
    const date = moscowClock(slot).format('YYYY-MM-DD');
    const day = days.at(-1);
    if (day?.date === date) day.slots.push(slot);
    else days.push({ date, slots: [slot] });
  }
  return days;
}
