import { basePrice, type Blocker, type Quote, type ReceiptLine } from '@yuzhny-stol/contract';
import type { CartItem } from '@/core/cart/cart-items';
import { blockersOfLine } from './line-blockers';
import { dishTitle, lineTitle } from './line-words';

export type Availability = 'available' | 'sold_out' | 'removed' | 'not_for_points';

export interface WasNow<Kind, Value> {
  kind: Kind;
  was: Value;
  now: Value;
}

/** Of a dish, or of an option: `id` and `name` are whichever's it is. */
export type DishChange = { id: string; name: string } & (
  | WasNow<'availability', Availability>
  | WasNow<'name', string>
  | WasNow<'price', number>
  | WasNow<'pointsPrice', number>
);

type Judged = Pick<Quote, 'lines' | 'blockers'>;

function dishAvailability(blockers: readonly Blocker[], item: CartItem): Availability {
  for (const blocker of blockersOfLine(blockers, item)) {
    if (blocker.code === 'dish_unavailable') return blocker.reason;
    if (blocker.code === 'paid_option_with_points') return 'not_for_points';
  }
  return 'available';
}

function optionAvailability(
  blockers: readonly Blocker[],
  dishId: string,
  id: string,
): Availability {
  const lost = blockers.filter((blocker) => blocker.code === 'option_unavailable');
  return lost.find((one) => one.dishId === dishId && one.optionId === id)?.reason ?? 'available';
}

/** A line that the quote leaves off has no figures of its own, so any line of its dish will do. */
function itemChanges(
  item: CartItem,
  seenBlockers: readonly Blocker[],
  lines: readonly ReceiptLine[],
  blockers: readonly Blocker[],
): DishChange[] {
  const { dishId, optionIds, options } = item;
  const [line] = lines;
  const title = dishTitle(item.name, item.portion);
  const dish = { id: dishId, name: line ? lineTitle(line) : title };
  const price = basePrice({ priceSnapshot: item.price, options });
  const points = (item.paidWithPoints && item.pointsPrice) || 0;
  const pointsNow = points && lines.find((other) => other.paidWithPoints)?.pointsPriceSnapshot;

  const ofOptions = options.flatMap((was, index): DishChange[] => {
    const id = optionIds[index] ?? '';
    const holder = lines.find((other) => other.optionIds.includes(id));
    const now = holder?.options[holder.optionIds.indexOf(id)] ?? was;
    const option = { id, name: `${now.name} (${item.name})` };
    return [
      {
        ...option,
        kind: 'availability',
        was: optionAvailability(seenBlockers, dishId, id),
        now: optionAvailability(blockers, dishId, id),
      },
      { ...option, kind: 'name', was: was.name, now: now.name },
      { ...option, kind: 'price', was: was.price, now: now.price },
    ];
  });

  return [
    {
      ...dish,
      kind: 'availability',
      was: dishAvailability(seenBlockers, item),
      now: dishAvailability(blockers, item),
    },
    { ...dish, kind: 'name', was: title, now: dish.name },
    { ...dish, kind: 'price', was: price, now: line ? basePrice(line) : price },
    { ...dish, kind: 'pointsPrice', was: points, now: pointsNow ?? points },
    ...ofOptions,
  ];
}

/** Quantities play no part. A dish or an option that is in several lines is reported once. */
export function dishChanges(
  seen: readonly CartItem[],
  seenBlockers: readonly Blocker[],
  { lines, blockers }: Judged,
): DishChange[] {
  const changes = seen
    .flatMap((item) => {
      const ofDish = lines.filter(({ dishId, isGift }) => dishId === item.dishId && !isGift);
      return itemChanges(item, seenBlockers, ofDish, blockers);
    })
    .filter(({ was, now }) => was !== now);
  return [...new Map(changes.map((change) => [change.kind + change.id, change])).values()];
}
