import { anyone, type Rows } from './row';

export const dishSearch: Rows = {
  'GET /dishes/search': [
    anyone,
    ({ venue }) => ({
      query: { cityId: venue.record.cityId, q: 'борщ', venueId: venue.id, groupId: 'none' },
    }),
  ],
};
