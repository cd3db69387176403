import { expect, test } from 'vitest';
import { filterCatalogue, type CatalogueFilters } from './catalogue-filters';
import { HOUR, toIso } from './time';

const noon = Date.parse('2027-03-03T12:00+03:00');
const forAnHour = { active: true, startsAt: toIso(noon), endsAt: toIso(noon + HOUR) };
const usual = {
  deliveryFee: 150,
  reviewCount: 5,
  hours: { 3: ['10:00', '22:00'] },
  takesOrders: true,
  closedDates: [],
  pausedUntil: null,
  promotions: [],
};

const venues = [
  {
    name: 'new',
    cuisines: ['sushi'],
    ratingAvg: null,
    reviewCount: 0,
    minOrder: 0,
    deliveryMinutes: 50,
  },
  {
    name: 'poor',
    cuisines: ['pizza'],
    ratingAvg: 1,
    minOrder: 500,
    deliveryMinutes: 30,
    deliveryFee: 0,
    promotions: [{ ...forAnHour, type: 'gift_dish', gift: { available: false } }],
  },
  {
    name: 'best',
    cuisines: ['asian', 'sushi'],
    ratingAvg: 4.8,
    minOrder: 1000,
    deliveryMinutes: 60,
    promotions: [{ ...forAnHour, type: 'free_delivery' }],
  },
  {
    name: 'good',
    cuisines: ['grill'],
    ratingAvg: 4.5,
    minOrder: 800,
    deliveryMinutes: 45,
    promotions: [{ ...forAnHour, type: 'percent' }],
  },
  {
    name: 'late',
    cuisines: ['grill'],
    ratingAvg: 4,
    minOrder: 300,
    deliveryMinutes: 90,
    hours: { 3: ['13:00', '02:00'] },
  },
].map((venue) => ({ ...usual, ...venue }));

const shown = (filters: CatalogueFilters, now = noon) =>
  filterCatalogue(venues as never[], filters, now)
    .map(({ name }) => name)
    .join(' ');

test.each([
  [{ cuisine: ['sushi'] }, 'best new'],
  [{ cuisine: ['sushi', 'pizza'] }, 'best poor new'],
  [{ minRating: 4.5 }, 'best good'],
  [{ maxMinOrder: 500 }, 'poor new late'],
  [{ maxMinOrder: 0 }, 'new'],
  [{ freeDelivery: true }, 'best poor'],
  [{ openNow: true }, 'best good poor new'],
  [{ hasPromotion: true }, 'best good'],
  [{ cuisine: ['grill'], openNow: true }, 'good'],
  [{ cuisine: ['bakery'] }, ''],
  [{ sort: 'deliveryMinutes' }, 'poor good new best late'],
  [{ sort: 'rating' }, 'best good late poor new'],
  [{ sort: 'minOrder' }, 'new late poor good best'],
])('%j shows "%s"', (filters, names) => expect(shown(filters as CatalogueFilters)).toBe(names));

test('a filter that is false or empty is off, and with no sort a closed venue is last', () => {
  expect(shown({ cuisine: [], freeDelivery: false, openNow: false, hasPromotion: false })).toBe(
    'best good poor new late',
  );
});

test('a saved catalogue is filtered by the time now, not by the time it was sent', () => {
  expect(shown({ freeDelivery: true }, noon + HOUR)).toBe('poor');
  expect(shown({ hasPromotion: true }, noon + HOUR)).toBe('');
  expect(shown({ openNow: true }, noon + 11 * HOUR)).toBe('late');
});
