import { countFilters, cuisinesToOffer, toggleCuisine } from './filter-choices';

test('a filter that is off is not counted, but "no minimum" is', () => {
  expect(countFilters({ cuisine: [], openNow: false, minRating: undefined })).toBe(0);
  expect(countFilters({ cuisine: ['sushi', 'pizza'], maxMinOrder: 0, openNow: true })).toBe(3);
});

test('a cuisine comes and goes, and leaves the other filters alone', () => {
  const both = toggleCuisine({ cuisine: ['sushi'], openNow: true }, 'pizza');
  expect(toggleCuisine(both, 'sushi')).toEqual({ cuisine: ['pizza'], openNow: true });
});

test('each cuisine of the city is offered once, in a fixed order', () => {
  const venues = [{ cuisines: ['grill', 'pizza'] }, { cuisines: ['pizza', 'sushi'] }] as const;
  const served = venues.map(({ cuisines }) => ({ cuisines: [...cuisines] }));
  expect(cuisinesToOffer(served, {})).toEqual(['sushi', 'pizza', 'grill']);
});

test('a cuisine that was chosen in another city can still be unchosen', () => {
  expect(cuisinesToOffer([{ cuisines: ['pizza'] }], { cuisine: ['sushi'] })).toEqual([
    'sushi',
    'pizza',
  ]);
});
