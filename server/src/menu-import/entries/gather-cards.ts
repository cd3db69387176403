import { limits, menuNameKey, type RowProblem } from '@yuzhny-stol/contract';
import { groupBy } from '../group-by';
import type { FileDish } from './entry';
import { Fault, rowProblem, type Findings } from './problems';
import { readMeasures } from './read-measures';
import { sizeKey, splitName } from './sizes';

/** Equal for the sizes of one card. */
export const cardKey = (category: string | null, name: string): string =>
  `${menuNameKey(category ?? '')}\n${menuNameKey(name)}`;

/** «Маргарита 30 см» as «Маргарита» in the portion «30 см». */
export function withSizeApart<Dish extends Pick<FileDish, 'name' | 'portion' | 'weightG'>>(
  dish: Dish,
): Dish {
  const { name, size } = splitName(dish.name);
  if (!size) return dish;
  const read = readMeasures([size, dish.portion ?? ''].map((text) => ({ field: 'size', text })));
  if (read instanceof Fault || (read.portion?.length ?? 0) > limits.portion) return dish;
  return {
    ...dish,
    name,
    portion: read.portion ?? dish.portion,
    weightG: dish.weightG ?? read.weightG,
  };
}

function repeatOf(first: FileDish, repeat: FileDish): RowProblem {
  const place = first.sheet === repeat.sheet ? String(first.row) : `${first.row} (${first.sheet})`;
  return rowProblem(repeat, new Fault('repeat', place));
}

/** Sizes share one spelling of the name and a description, and each has a label to be picked by. */
function asOneCard(sizes: FileDish[]): FileDish[] {
  const description = sizes.find((size) => size.description)?.description;
  const shared = new Set(sizes.map(({ portion }) => sizeKey(portion))).size < sizes.length;
  return sizes.map((size) => {
    const weight =
      size.weightG && (shared || !size.portion) && !sizeKey(size.portion).includes('g')
        ? `${size.weightG} г`
        : '';
    const portion = [size.portion, weight].filter(Boolean).join(', ');
    return {
      ...size,
      name: sizes[0]?.name ?? size.name,
      portion: portion && portion.length <= limits.portion ? portion : size.portion,
      description: size.description ?? description ?? size.description,
    };
  });
}

/**
 * Makes one card of the sizes of a dish, and reports a size that comes twice. A size leaves the
 * name only where that brings rows together, or where a column repeats it.
 */
export function gatherCards(dishes: FileDish[]): Findings<FileDish> {
  const found: Findings<FileDish> = { items: [], problems: [] };
  const taken = new Map<FileDish, FileDish>();
  const rows = dishes.filter(({ id }) => !id).map((dish) => ({ dish, apart: withSizeApart(dish) }));
  for (const card of groupBy(rows, ({ apart }) => cardKey(apart.category, apart.name)).values()) {
    const bySize = groupBy(card, ({ apart }) => `${sizeKey(apart.portion)} ${apart.weightG}`);
    const sizes = [...bySize.values()].flatMap(([first, ...repeats]) => {
      for (const { dish } of repeats) found.problems.push(repeatOf(first?.dish ?? dish, dish));
      return first ?? [];
    });
    const [only] = sizes;
    if (only && sizes.length === 1) {
      const { dish, apart } = only;
      const columnRepeatsIt =
        Boolean(dish.portion) && sizeKey(dish.portion) === sizeKey(apart.portion);
      taken.set(dish, columnRepeatsIt ? { ...apart, portion: dish.portion } : dish);
    } else {
      const together = asOneCard(sizes.map(({ apart }) => apart));
      sizes.forEach(({ dish }, index) => taken.set(dish, together[index] as FileDish));
    }
  }
  found.items = dishes.flatMap((dish) => (dish.id ? dish : (taken.get(dish) ?? [])));
  return found;
}
