import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { createOnce } from '../database/create-once';
import { addCategory, editCategory, removeCategory, reorderCategories } from './categories';
import { removeDishCard, saveDishCard } from './dish-card';
import { addDish, editDish, removeDish } from './dishes';
import { addOptionGroup, editOptionGroup, removeOptionGroup } from './option-groups';
import { editOption } from './options';

export function menuRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.addCategory, (request) =>
    createOnce(context, request, (once) =>
      addCategory(once.db, request.caller, request.params.id, request.body),
    ),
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

  serve(endpoints.addDish, (request) =>
    createOnce(context, request, (once) =>
      addDish(once.db, request.caller, request.params.id, request.body),
    ),
  );
  serve(endpoints.editDish, ({ caller, params, body }) => editDish(db, caller, params.id, body));
  serve(endpoints.removeDish, ({ caller, params }) => removeDish(context, caller, params.id));
  serve(endpoints.saveDishCard, async ({ caller, params, body }) => ({
    items: await saveDishCard(context, caller, params.id, body),
  }));
  serve(endpoints.removeDishCard, async ({ caller, params, query }) => ({
    items: await removeDishCard(context, caller, params.id, query.dishIds),
  }));

  serve(endpoints.addOptionGroup, (request) =>
    createOnce(context, request, (once) =>
      addOptionGroup(once.db, request.caller, request.params.id, request.body),
    ),
  );
  serve(endpoints.editOptionGroup, ({ caller, params, body }) =>
    editOptionGroup(db, caller, params.id, body),
  );
  serve(endpoints.removeOptionGroup, ({ caller, params }) =>
    removeOptionGroup(db, caller, params.id),
  );
  serve(endpoints.editOption, ({ caller, params, body }) =>
    editOption(db, caller, params.id, body),
  );
}
