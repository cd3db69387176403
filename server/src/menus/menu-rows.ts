import { sql } from 'drizzle-orm';
import { dishes, menuCategories } from '../database/tables/menus';

export const categoryFields = {
  id: menuCategories.id,
  venueId: menuCategories.venueId,
  name: menuCategories.name,
  sort: menuCategories.sort,
};

export const dishFields = {
  id: dishes.id,
  categoryId: dishes.categoryId,
  venueId: dishes.venueId,
  name: dishes.name,
  description: dishes.description,
  price: dishes.price,
  weightG: dishes.weightG,
  photoUrl: dishes.photoUrl,
  available: dishes.available,
  pointsPrice: dishes.pointsPrice,
};

export const forPoints = sql`${dishes.available} and ${dishes.pointsPrice} is not null`;
export const pointsDishFields = { ...dishFields, pointsPrice: sql<number>`${dishes.pointsPrice}` };
