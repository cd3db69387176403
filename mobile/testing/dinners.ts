import type { Dinner, DinnerMatch, Venue } from '@yuzhny-stol/contract';
import { quoteWith } from './quotes';

export function matchWith(match: Partial<DinnerMatch> = {}): DinnerMatch {
  return {
    dishId: 'borscht',
    name: 'Борщ',
    portion: null,
    weightG: null,
    photoUrl: null,
    price: 450,
    unitPrice: null,
    qty: 1,
    amount: 450,
    likeness: 'same',
    confirmed: false,
    optionIds: [],
    options: [],
    missingOptions: [],
    ...match,
  };
}

/** Of its venue, only the id and the name are there. */
export function dinnerAt(id: string, total: number, dinner: Partial<Dinner> = {}): Dinner {
  return {
    venue: { id, name: id } as Venue,
    matches: [matchWith()],
    quote: quoteWith({ total, totalWithoutGift: total }),
    declinedGift: null,
    firstSlot: null,
    readiness: 'now',
    ...dinner,
  };
}
