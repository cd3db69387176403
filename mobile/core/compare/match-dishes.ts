import type { Dish, MenuSection } from '@yuzhny-stol/contract';
import MiniSearch, { type Query } from 'minisearch';
import { formsOf, swapsOf, wordsOf } from './dish-words';

export type Menu = readonly MenuSection[];

type MenuIndex = MiniSearch<{ id: string; name: string; section: string; dish: Dish }>;

const indexes = new WeakMap<Menu, MenuIndex>();

function indexOf(menu: Menu): MenuIndex {
  const built = indexes.get(menu);
  if (built) return built;
  const index: MenuIndex = new MiniSearch({
    // Menus often leave «ролл» or «пицца» to the section's name.
    fields: ['name', 'section'],
    storeFields: ['dish'],
    tokenize: wordsOf,
    processTerm: formsOf,
    searchOptions: { boost: { name: 4 }, tokenize: (term) => [term], processTerm: (term) => term },
  });
  index.addAll(
    menu.flatMap(({ name: section, dishes }) =>
      dishes.map((dish) => ({ id: dish.id, name: dish.name, section, dish })),
    ),
  );
  indexes.set(menu, index);
  return index;
}

/** One edit turns a short word into another food: «торт» into «тост», «рис» into «фри». */
function editsForgiven(term: string): number {
  if (term.length >= 10) return 2;
  return term.length >= 5 ? 1 : 0;
}

function queryFor(word: string, menus: readonly MenuIndex[], unfinished: boolean): Query {
  const exact: Query = { combineWith: 'OR', queries: formsOf(word) };
  // A word that one of the menus uses is no typo: «курица» must not find «корица» next door.
  if (menus.some((menu) => menu.search(exact).length > 0)) return exact;
  return {
    combineWith: 'OR',
    queries: [
      { combineWith: 'OR', queries: [word, ...formsOf(word)], fuzzy: editsForgiven },
      // Four letters are enough to forgive a letter left out, as in «хачо».
      {
        queries: [word],
        fuzzy: word.length === 4 && 1,
        boostDocument: (_id, term) => Number(term.length > word.length),
      },
      { queries: formsOf(word).slice(0, 1), prefix: unfinished },
      ...swapsOf(word).map((swapped) => formsOf(swapped)[0] ?? swapped),
    ],
  };
}

/** For each menu, the available dishes that have every word of the text, the closest first. */
export function matchDishes(menus: readonly Menu[], text: string): Dish[][] {
  const menuIndexes = menus.map(indexOf);
  const words = wordsOf(text);
  const queries = words.map((word, at) => queryFor(word, menuIndexes, at === words.length - 1));
  return menuIndexes.map((index) =>
    index
      .search({ combineWith: 'AND', queries })
      .sort((a, b) => b.score - a.score || a.dish.price - b.dish.price)
      .map((result): Dish => result.dish)
      .filter((dish) => dish.available),
  );
}
