import { randomUUID } from 'node:crypto';
import { type Cast } from '../cast';
import { at, operator, photo, type Rows } from './row';

const sharedFields = ({ venue }: Cast) => ({
  categoryId: venue.categoryId,
  name: 'Борщ',
  description: 'Со сметаной',
  photoUrl: photo,
});

const extras = ({ venue }: Cast) => venue.group({ Сметана: 40 });

const sizeFields = async (cast: Cast) => ({
  price: 350,
  portion: '0,3 л',
  weightG: 300,
  available: true,
  pointsPrice: 500,
  optionGroupIds: [(await extras(cast)).id],
});

const dishFields = async (cast: Cast) => ({ ...sharedFields(cast), ...(await sizeFields(cast)) });

const optionFields = { name: 'Пампушка', price: 30, available: true };

const groupFields = async ({ venue }: Cast) => ({
  name: 'К супу',
  min: 0,
  max: 1,
  options: [{ id: randomUUID(), ...optionFields }],
  dishIds: [(await venue.dish(90)).id],
  categoryIds: [(await newCategory(venue)).id],
});

const newCategory = (venue: Cast['venue']) => venue.category(`Раздел ${randomUUID()}`);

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
    ({ venue }) => at({ id: venue.categoryId }, { name: 'Первое', sort: 1 }),
  ],
  'DELETE /operator/categories/:id': [operator, ({ venue }) => at({ id: venue.categoryId })],
  'POST /operator/venues/:id/dishes': [
    operator,
    async (cast) => at(cast.venue, await dishFields(cast)),
  ],
  'PATCH /operator/dishes/:id': [
    operator,
    async (cast) => at(await cast.venue.dish(90), await dishFields(cast)),
  ],
  'DELETE /operator/dishes/:id': [operator, async ({ venue }) => at(await venue.dish(90))],
  'PUT /operator/venues/:id/dish-card': [
    operator,
    async (cast) =>
      at(cast.venue, {
        ...sharedFields(cast),
        sizes: [{ id: randomUUID(), ...(await sizeFields(cast)) }],
        removedIds: [(await cast.venue.dish(90)).id],
      }),
  ],
  'DELETE /operator/venues/:id/dish-card': [
    operator,
    async ({ venue }) => ({ ...at(venue), query: { dishIds: (await venue.dish(90)).id } }),
  ],
  'POST /operator/venues/:id/option-groups': [
    operator,
    async (cast) => at(cast.venue, await groupFields(cast)),
  ],
  'PATCH /operator/option-groups/:id': [
    operator,
    async (cast) => at(await extras(cast), await groupFields(cast)),
  ],
  'DELETE /operator/option-groups/:id': [operator, async (cast) => at(await extras(cast))],
  'PATCH /operator/options/:id': [
    operator,
    async (cast) => at((await extras(cast)).named.Сметана, optionFields),
  ],
};
