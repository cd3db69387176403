import { type Cast } from '../cast';
import { at, operator, photo, type Rows } from './row';

const dishFields = ({ venue }: Cast) => ({
  categoryId: venue.categoryId,
  name: 'Борщ',
  price: 350,
  description: 'Со сметаной',
  weightG: 300,
  photoUrl: photo,
  available: true,
  pointsPrice: 500,
});

export const menus: Rows = {
  'POST /operator/venues/:id/categories': [
    operator,
    ({ venue }) => at(venue, { name: 'Супы', sort: 1 }),
  ],
  'PUT /operator/venues/:id/category-order': [
    operator,
    ({ venue }) => at(venue, { categoryIds: [venue.categoryId] }),
  ],
  'PATCH /operator/categories/:id': [
    operator,
    ({ venue }) => at({ id: venue.categoryId }, { name: 'Супы', sort: 1 }),
  ],
  'DELETE /operator/categories/:id': [operator, ({ venue }) => at({ id: venue.categoryId })],
  'POST /operator/venues/:id/dishes': [operator, (cast) => at(cast.venue, dishFields(cast))],
  'PATCH /operator/dishes/:id': [
    operator,
    async (cast) => at(await cast.venue.dish(90), dishFields(cast)),
  ],
  'DELETE /operator/dishes/:id': [operator, async ({ venue }) => at(await venue.dish(90))],
};
