import { z } from 'zod';
import { priceUnits } from '../dishes/sizes';
import { idField, text } from '../input/fields';
import { limits } from '../input/limits';
import { dishSchema } from '../records/menu';
import { count, roubles } from '../records/shared';
import { venueBriefSchema } from '../records/venue';
import { listInQuery, listOf, type Endpoint } from './endpoint';

const dishSizeSchema = z
  .object({ grams: count, millilitres: count, pieces: count, centimetres: count, grade: z.int() })
  .partial();

export const foundDishSchema = dishSchema
  .pick({
    id: true,
    categoryId: true,
    venueId: true,
    name: true,
    portion: true,
    price: true,
    weightG: true,
    photoUrl: true,
    available: true,
    pointsPrice: true,
  })
  .extend({
    categoryName: z.string(),
    /** It has a required option group, so it cannot go into a cart plain. */
    needsChoice: z.boolean(),
    /** Read from the name, the portion and the weight. */
    size: dishSizeSchema,
    unitPrice: z.object({ per: z.enum(priceUnits), price: roubles }).nullable(),
    /** Equal dishes of one size share it, and follow one another, the cheapest first. */
    groupId: z.string(),
    venue: venueBriefSchema.extend({ deliveryMinutes: count }),
  });
export type FoundDish = z.infer<typeof foundDishSchema>;

export const dishGroupSchema = z.object({
  id: z.string(),
  /** The groups for all sizes of one dish share it, and follow one another. */
  dishKey: z.string(),
  /** The name that one of its venues gives it, without the size. */
  name: z.string(),
  /** The one measure that its dishes share. Empty where they differ only in weight. */
  size: dishSizeSchema,
  /** In the whole city. `items` may hold only the cheapest of them. */
  dishCount: count,
});
export type DishGroup = z.infer<typeof dishGroupSchema>;

export const dishSearchEndpoints = {
  searchDishes: {
    method: 'GET',
    path: '/dishes/search',
    summary: "A city's available dishes that best match a query, with equal ones together",
    access: 'public',
    query: z.object({
      cityId: idField,
      q: text(0, limits.name),
      /** One venue, or up to three with commas. */
      venueId: listInQuery(z.array(idField).max(limits.comparedVenues)).optional(),
      /** Asks for the rest of one group that this query found. */
      groupId: text(1, 40).optional(),
    }),
    response: listOf(foundDishSchema).extend({ groups: z.array(dishGroupSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
