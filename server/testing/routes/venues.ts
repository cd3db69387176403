import { type Cast } from '../cast';
import { admin, at, cursor, inCity, operator, operators, photo, theVenue, type Rows } from './row';

const venueFields = ({ venue }: Cast) => ({
  cityId: venue.record.cityId,
  name: 'Чайная',
  logoUrl: photo,
  phone: '8 861 000-00-00',
  cuisines: ['bakery'],
  minOrder: 500,
  deliveryFee: 100,
  deliveryMinutes: 45,
  hours: { 1: ['10:00', '22:00'] },
  seller: {
    legalName: 'ООО «Чайная»',
    address: 'Краснодар, Красная, 1',
    ogrn: '1000000000000',
    inn: '0000000000',
  },
  active: true,
});

export const venues: Rows = {
  'GET /operator/venues': [operators],
  'PATCH /operator/venues/:id': [
    operator,
    ({ venue }) =>
      at(venue, {
        pausedUntil: '2027-03-01T10:00:00Z',
        closedDates: ['2027-12-31'],
        hours: venue.record.hours,
        deliveryMinutes: 45,
      }),
  ],
  'GET /admin/venues': [admin, inCity({ q: 'чай', cursor })],
  'GET /admin/venues/:id': [admin, theVenue],
  'POST /admin/venues': [admin, (cast) => ({ body: venueFields(cast) })],
  'PATCH /admin/venues/:id': [admin, (cast) => at(cast.venue, venueFields(cast))],
  'GET /admin/venues/:id/operators': [admin, theVenue],
  'POST /admin/venues/:id/operators': [
    admin,
    ({ venue, server }) => at(venue, { phone: server.newPhone() }),
  ],
  'DELETE /admin/venues/:id/operators/:userId': [
    admin,
    ({ venue }) => ({ params: { id: venue.id, userId: venue.operator.user.id } }),
  ],
};
