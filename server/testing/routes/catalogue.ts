import { randomUUID } from 'node:crypto';
import { anyone, inCity, theVenue, type Rows } from './row';

export const catalogue: Rows = {
  'GET /health': [anyone],
  'GET /openapi.json': [anyone],
  'GET /venues': [
    anyone,
    inCity({
      cuisine: 'sushi',
      minRating: 4,
      maxMinOrder: 800,
      freeDelivery: true,
      openNow: true,
      hasPromotion: true,
      sort: 'rating',
    }),
  ],
  'GET /venues/:id': [anyone, theVenue],
  'GET /venues/:id/slots': [anyone, theVenue],
  'GET /promotions': [
    anyone,
    inCity({ type: 'percent', amount: 1200, sort: 'ending', limit: 20, ids: randomUUID() }),
  ],
  'GET /points-dishes': [anyone, inCity({ cursor: '1-1' })],
};
