import { menuNameKey, readDish } from '@yuzhny-stol/contract';
import type { FileDish } from './entries/entry';
import { withSizeApart } from './entries/gather-cards';
import { sizeKey } from './entries/sizes';
import { groupBy } from './group-by';
import type { StoredDish } from './stored-menu';

/** For the new dishes of a file that names no categories. */
export const DEFAULT_CATEGORY = 'Меню';

/** A dish as it is compared, whether its size stands in its name or apart. */
interface Known<Dish> {
  dish: Dish;
  category: string;
  name: string;
  size: string;
  weightG: number | null | undefined;
}

function know<Dish extends FileDish | StoredDish>(dish: Dish): Known<Dish> {
  const { name, portion, weightG } = withSizeApart(dish);
  const category = menuNameKey(dish.category ?? '');
  return { dish, category, name: menuNameKey(name), size: sizeKey(portion, weightG), weightG };
}

/** «Диабло» among pizzas and «Диабло» among rolls are two dishes. */
function couldHaveMoved(wanted: FileDish, stored: StoredDish): boolean {
  if (wanted.category === null) return true;
  const [a, b] = [wanted, stored].map(
    ({ name, category }) => readDish({ name, category: category ?? '' }).meaning.kind,
  );
  return !a || !b || a === b;
}

const isOnlyWeight = ({ size }: Known<unknown>): boolean => /^(?:\d+g)?$/.test(size);

/** Pairs the sizes of one card: by their label, then by weight, then the two that are left. */
function pairSizes(
  wanted: Known<FileDish>[],
  stored: Known<StoredDish>[],
  pairs: Map<FileDish, StoredDish>,
): void {
  const left = new Set(stored);
  const unpaired = (): Known<FileDish>[] => wanted.filter(({ dish }) => !pairs.has(dish));
  const keys: ((known: Known<FileDish | StoredDish>) => string)[] = [
    // Namesakes of one size, as an older release allowed, are told apart by the price.
    ({ size, dish }) => `${size} ${dish.price}`,
    ({ size }) => `${size} `,
    ({ weightG }) => String(weightG ?? ''),
  ];
  for (const keyOf of keys) {
    const candidates = groupBy([...left], keyOf);
    for (const one of unpaired()) {
      const match = keyOf(one) === '' ? undefined : candidates.get(keyOf(one))?.shift();
      if (match && left.delete(match)) pairs.set(one.dish, match.dish);
    }
  }
  // A weight that has changed, or a size that only one side states. «25 см» and «30 см» are two.
  const [[one, ...otherWanted], [match, ...otherStored]] = [unpaired(), [...left]];
  if (!one || !match || otherWanted.length + otherStored.length > 0) return;
  if (isOnlyWeight(one) || isOnlyWeight(match)) pairs.set(one.dish, match.dish);
}

/** Finds the stored dish that each dish of the file is, so that it keeps its id. */
export function pairDishes(
  fileDishes: FileDish[],
  storedDishes: StoredDish[],
): Map<FileDish, StoredDish> {
  const pairs = new Map<FileDish, StoredDish>();
  const byId = new Map(storedDishes.map((dish) => [dish.id, dish]));
  // A row that was copied to make a new dish has the id of its original, which is the least changed.
  for (const [id, rows] of groupBy(fileDishes, (dish) => dish.id ?? '')) {
    const stored = byId.get(id);
    if (!stored) continue;
    const sameName = rows.filter(({ name }) => menuNameKey(name) === menuNameKey(stored.name));
    const original =
      sameName.find(({ portion }) => portion === stored.portion) ?? sameName[0] ?? rows[0];
    if (original) pairs.set(original, stored);
  }

  const pairedById = new Set(pairs.values());
  const wanted = fileDishes.filter((dish) => !pairs.has(dish)).map(know);
  const stored =
    wanted.length > 0 ? storedDishes.filter((dish) => !pairedById.has(dish)).map(know) : [];
  const cardOf = ({ category, name }: Known<unknown>): string => `${category}\n${name}`;
  const wantedCards = groupBy(wanted, cardOf);
  const storedCards = groupBy(stored, cardOf);
  for (const [card, sizes] of wantedCards) pairSizes(sizes, storedCards.get(card) ?? [], pairs);

  // A card that the file has in another category, or in none, has moved if it can only be that one.
  const elsewhere = [...storedCards]
    .filter(([card]) => !wantedCards.has(card))
    .map(([, sizes]) => sizes);
  const byName = groupBy(elsewhere, ([first]) => first?.name ?? '');
  for (const [card, sizes] of wantedCards) {
    const [first] = sizes;
    if (!first || storedCards.has(card)) continue;
    const namesakes = byName.get(first.name) ?? [];
    const fitting = namesakes.filter(([one]) => one && couldHaveMoved(first.dish, one.dish));
    // A file without categories means the namesake that an earlier import of it made.
    const source =
      fitting.length === 1
        ? fitting[0]
        : fitting.find(
            ([one]) => first.category === '' && one?.category === menuNameKey(DEFAULT_CATEGORY),
          );
    if (!source) continue;
    namesakes.splice(namesakes.indexOf(source), 1);
    pairSizes(sizes, source, pairs);
  }
  return pairs;
}
