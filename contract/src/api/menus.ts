import { z } from 'zod';
import { idField } from '../input/fields';
import {
  categoryDraftSchema,
  dishDraftSchema,
  dishSchema,
  menuCategorySchema,
} from '../records/menu';
import { byId, listOf, type Endpoint } from './endpoint';

export const menuEndpoints = {
  addCategory: {
    method: 'POST',
    path: '/operator/venues/:id/categories',
    summary: 'Add a menu category',
    access: 'operator',
    params: byId,
    body: categoryDraftSchema,
    response: menuCategorySchema,
    status: 201,
  },
  reorderCategories: {
    method: 'PUT',
    path: '/operator/venues/:id/category-order',
    summary: 'Put the listed categories first, in this order',
    access: 'operator',
    params: byId,
    body: z.object({ categoryIds: z.array(idField).min(1).max(1000) }),
    response: listOf(menuCategorySchema),
  },
  editCategory: {
    method: 'PATCH',
    path: '/operator/categories/:id',
    summary: 'Rename or move a category',
    access: 'operator',
    params: byId,
    body: categoryDraftSchema.partial(),
    response: menuCategorySchema,
  },
  removeCategory: {
    method: 'DELETE',
    path: '/operator/categories/:id',
    summary: 'Archive a category and its dishes',
    access: 'operator',
    params: byId,
    response: menuCategorySchema,
  },
  addDish: {
    method: 'POST',
    path: '/operator/venues/:id/dishes',
    summary: 'Add a dish',
    access: 'operator',
    params: byId,
    body: dishDraftSchema,
    response: dishSchema,
    status: 201,
  },
  editDish: {
    method: 'PATCH',
    path: '/operator/dishes/:id',
    summary: 'Change a dish. Existing orders keep their snapshots',
    access: 'operator',
    params: byId,
    body: dishDraftSchema.partial(),
    response: dishSchema,
  },
  removeDish: {
    method: 'DELETE',
    path: '/operator/dishes/:id',
    summary: 'Archive a dish',
    access: 'operator',
    params: byId,
    response: dishSchema,
  },
} as const satisfies Record<string, Endpoint>;
