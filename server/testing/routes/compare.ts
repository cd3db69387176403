import { anyone, type Rows } from './row';

export const compare: Rows = {
  'GET /compare': [anyone, ({ venue }) => ({ query: { venueIds: venue.id, amount: 1200 } })],
};
