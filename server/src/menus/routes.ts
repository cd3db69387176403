import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { addCategory, editCategory, removeCategory, reorderCategories } from './categories';
import { addDish, editDish, removeDish } from './dishes';

export function menuRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.addCategory, ({ caller, params, body }) =>
    addCategory(db, caller, params.id, body),
  );
  serve(endpoints.editCategory, ({ caller, params, body }) =>
    editCategory(db, caller, params.id, body),
  );
  serve(endpoints.removeCategory, ({ caller, params }) =>
    removeCategory(context, caller, params.id),
  );
  serve(endpoints.reorderCategories, async ({ caller, params, body }) => ({
    items: await reorderCategories(db, caller, params.id, body.categoryIds),
  }));
  serve(endpoints.addDish, ({ caller, params, body }) => addDish(db, caller, params.id, body));
  serve(endpoints.editDish, ({ caller, params, body }) => editDish(db, caller, params.id, body));
  serve(endpoints.removeDish, ({ caller, params }) => removeDish(context, caller, params.id));
}
