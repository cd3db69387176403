import type { Blocker, PromotionTerms, Receipt, ReceiptLine } from '@yuzhny-stol/contract';

export type DishBlocker = Extract<Blocker, { code: 'dish_unavailable' }>;
export type Availability = DishBlocker['reason'] | 'available';

/** An order, or a quote with its blockers. */
export type JudgedReceipt = Receipt & { blockers?: readonly Blocker[] };

export type SeenLine = Pick<
  ReceiptLine,
  'dishId' | 'paidWithPoints' | 'nameSnapshot' | 'priceSnapshot' | 'pointsPriceSnapshot'
>;

interface WasNow<Kind, Value> {
  kind: Kind;
  was: Value;
  now: Value;
}

export type DishChange = { dishId: string; name: string } & (
  | WasNow<'availability', Availability>
  | WasNow<'name', string>
  | WasNow<'price', number>
  | WasNow<'pointsPrice', number>
);

export type Change =
  | DishChange
  | WasNow<'deliveryFee', number>
  | WasNow<'promotion', PromotionTerms | null>
  | WasNow<'gift', ReceiptLine | null>;

type LineKey = Pick<ReceiptLine, 'dishId' | 'paidWithPoints'>;

export function findReceiptLine({ lines }: Receipt, key: LineKey): ReceiptLine | undefined {
  return lines.find(
    (line) =>
      !line.isGift && line.dishId === key.dishId && line.paidWithPoints === key.paidWithPoints,
  );
}

/** A blocker names a dish, not a line: only a points line suffers when the points price is gone. */
export function findDishBlocker(
  blockers: readonly Blocker[] | undefined,
  line: LineKey,
): DishBlocker | undefined {
  const own = (blockers ?? []).filter(
    (blocker): blocker is DishBlocker =>
      blocker.code === 'dish_unavailable' && blocker.dishId === line.dishId,
  );
  const notForPoints = own.find(({ reason }) => reason === 'not_for_points');
  return (line.paidWithPoints && notForPoints) || own.find((blocker) => blocker !== notForPoints);
}

function lineChanges(
  seen: SeenLine,
  seenBlockers: readonly Blocker[] | undefined,
  now: JudgedReceipt,
): DishChange[] {
  const line = findReceiptLine(now, seen) ?? seen;
  const dish = { dishId: seen.dishId, name: line.nameSnapshot };
  const candidates: DishChange[] = [
    {
      ...dish,
      kind: 'availability',
      was: findDishBlocker(seenBlockers, seen)?.reason ?? 'available',
      now: findDishBlocker(now.blockers, seen)?.reason ?? 'available',
    },
    { ...dish, kind: 'name', was: seen.nameSnapshot, now: line.nameSnapshot },
    { ...dish, kind: 'price', was: seen.priceSnapshot, now: line.priceSnapshot },
    {
      ...dish,
      kind: 'pointsPrice',
      was: seen.pointsPriceSnapshot ?? 0,
      now: line.pointsPriceSnapshot ?? 0,
    },
  ];
  return candidates.filter((change) => change.was !== change.now);
}

/** Quantities play no part. A dish with a paid line and a points line is reported once. */
export function dishChanges(
  seen: readonly SeenLine[],
  seenBlockers: readonly Blocker[] | undefined,
  now: JudgedReceipt,
): DishChange[] {
  const changes = seen.flatMap((line) => lineChanges(line, seenBlockers, now));
  return [...new Map(changes.map((change) => [change.kind + change.dishId, change])).values()];
}

export function feeChanges(was: Receipt, now: Receipt): Change[] {
  return was.venueDeliveryFee === now.venueDeliveryFee
    ? []
    : [{ kind: 'deliveryFee', was: was.venueDeliveryFee, now: now.venueDeliveryFee }];
}

function giftOf({ lines }: Receipt): ReceiptLine | null {
  return lines.find((line) => line.isGift) ?? null;
}

function differIn<Item>(a: Item | null, b: Item | null, fields: (keyof Item)[]): boolean {
  return fields.some((field) => a?.[field] !== b?.[field]);
}

export function promotionChanges(was: Receipt, now: Receipt): Change[] {
  const changes: Change[] = [];
  if (
    was.promotionId !== now.promotionId ||
    differIn(was.promotion, now.promotion, ['title', 'type', 'value', 'minOrder'])
  ) {
    changes.push({ kind: 'promotion', was: was.promotion, now: now.promotion });
  }
  if (differIn(giftOf(was), giftOf(now), ['dishId', 'nameSnapshot', 'priceSnapshot'])) {
    changes.push({ kind: 'gift', was: giftOf(was), now: giftOf(now) });
  }
  return changes;
}
