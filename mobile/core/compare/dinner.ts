import { limits, lineKey, type Dinner, type DinnerLine, type Dish } from '@yuzhny-stol/contract';
import { dishTitle } from '@/core/receipt/line-words';

/** One dish of the dinner. Every venue is asked for the like of `dishId`, unless it has a pick. */
export interface Course extends DinnerLine {
  id: number;
  title: string;
}

export type NamedDish = Pick<Dish, 'id' | 'name' | 'portion'>;

/** A dish that the dinner already has becomes one more of it. Null past the limit of a cart. */
export function withDish(dinner: readonly Course[], dish: NamedDish): Course[] | null {
  const held = dinner.find(({ dishId, optionIds }) => dishId === dish.id && !optionIds?.length);
  if (held) {
    const qty = held.qty + 1;
    if (qty > limits.quantity) return null;
    return dinner.map((course) => (course === held ? { ...course, qty } : course));
  }
  if (dinner.length >= limits.cartLines) return null;
  const id = Math.max(0, ...dinner.map((course) => course.id)) + 1;
  return [...dinner, { id, dishId: dish.id, title: dishTitle(dish.name, dish.portion), qty: 1 }];
}

/** The customer's word on one venue's dish: this one, none at all, or again the nearest match. */
export type Swap = NamedDish | 'none' | 'nearest';

export function withSwap(course: Course, venueId: string, swap: Swap): Course {
  const { [venueId]: _replaced, ...picks } = course.picks ?? {};
  if (swap !== 'nearest') picks[venueId] = swap === 'none' ? null : swap.id;
  return { ...course, picks };
}

/** Undefined while a column's answer is on its way. */
type Match = Dinner['matches'][number] | undefined;

/**
 * A swap in the table. Once no other column serves the dish that the row was about, the row is
 * about the picked one: it takes its title, and venues added later are matched on it.
 */
export function withColumnSwap(
  course: Course,
  venueId: string,
  swap: Swap,
  otherColumns: readonly Match[],
): Course {
  const swapped = withSwap(course, venueId, swap);
  const stillServed = otherColumns.some(
    (match) => match === undefined || match?.likeness === 'same' || match?.dishId === course.dishId,
  );
  if (typeof swap === 'string' || swap.id === course.dishId || stillServed) return swapped;
  const title = dishTitle(swap.name, swap.portion);
  return { id: course.id, dishId: swap.id, title, qty: course.qty, picks: swapped.picks };
}

export function dinnerLineKey({ dishId, optionIds }: DinnerLine): string {
  return lineKey({ dishId, optionIds, paidWithPoints: false });
}

/** Whether a dinner is the very dishes and options that were asked for, and so needs no new cart. */
export function isAsAsked({ matches }: Dinner, courses: readonly Course[]): boolean {
  return courses.every((course, place) => {
    const match = matches[place];
    return match && dinnerLineKey(match) === dinnerLineKey(course);
  });
}
