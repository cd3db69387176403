/** A line is its dish, its way of paying and its set of options. A receipt's line fits too. */
export interface LineIdentity {
  dishId: string;
  paidWithPoints: boolean;
  optionIds?: readonly string[];
}

/** The options as a set: each once, in an order that does not depend on how they were picked. */
export function optionSet(optionIds: readonly string[] = []): string[] {
  return [...optionIds].sort().filter((id, index, sorted) => id !== sorted[index - 1]);
}

/** Equal for two lines exactly when they are one. */
export function lineKey({ dishId, paidWithPoints, optionIds }: LineIdentity): string {
  const key = paidWithPoints ? `${dishId}:points` : dishId;
  return optionIds?.length ? `${key}+${optionSet(optionIds).join('+')}` : key;
}

export function isSameLine(a: LineIdentity, b: LineIdentity): boolean {
  return a.dishId === b.dishId && lineKey(a) === lineKey(b);
}

/** Equal lines become one, where the first of them stood. The sum may pass the limit of quantity. */
export function mergeLines<Line extends LineIdentity & { qty: number }>(
  lines: readonly Line[],
): Line[] {
  // Most carts hold each dish once, and then no key has to be built.
  if (new Set(lines.map(({ dishId }) => dishId)).size === lines.length) return [...lines];
  const merged = new Map<string, Line>();
  for (const line of lines) {
    const key = lineKey(line);
    const earlier = merged.get(key);
    merged.set(key, earlier ? { ...earlier, qty: earlier.qty + line.qty } : line);
  }
  return [...merged.values()];
}
