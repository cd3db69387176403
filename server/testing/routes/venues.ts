import { type Cast } from '../cast';
import { admin, at, inCity, operators, photo, theVenue, type Rows } from './row';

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
  active: true,
});

export const venues: Rows = {
  'GET /operator/venues': [operators],
  'GET /admin/venues': [admin, inCity()],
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
