import type { ComparedVenue, VenueListing } from '@yuzhny-stol/contract';
import { venueColumn } from './venue-columns';

const starCounts = [0, 0, 1, 0, 2];
const listing = { id: 'a', deliveryFee: 150 } as VenueListing;
const profile = { id: 'a', deliveryFee: 99, starCounts } as ComparedVenue['venue'];
const catalogue = { items: [listing], receivedAt: 2 };

test('the later answer gives the terms, and the profile adds what the catalogue lacks', () => {
  expect(venueColumn('a', catalogue, { items: [profile], receivedAt: 3 })).toEqual(profile);
  expect(venueColumn('a', catalogue, { items: [profile], receivedAt: 1 })).toEqual({
    ...listing,
    starCounts,
  });
});

test('the catalogue alone is enough for a column', () => {
  const never = { items: undefined, receivedAt: 0 };
  expect(venueColumn('a', catalogue, never)).toEqual(listing);
  expect(venueColumn('b', catalogue, never)).toBeUndefined();
});
