import { anyone, type Rows } from './row';

export const compare: Rows = {
  'GET /compare': [anyone, ({ venue }) => ({ query: { venueIds: venue.id, amount: 1200 } })],
  'POST /compare/dinner': [
    anyone,
    async ({ venue, otherVenue }) => {
      const [dish, pick] = [await venue.dish(450), await otherVenue.dish(400)];
      const picks = { [otherVenue.id]: pick.id };
      const lines = [{ dishId: dish.id, qty: 1, optionIds: [], picks }];
      return { body: { lines, venueIds: [venue.id, otherVenue.id], scheduledAt: null } };
    },
  ],
};
