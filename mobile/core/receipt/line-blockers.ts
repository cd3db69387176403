import { lineKey, type Blocker, type LineIdentity } from '@yuzhny-stol/contract';

export type LineBlocker = Extract<Blocker, { dishId: string }>;

export function isLineBlocker(blocker: Blocker): blocker is LineBlocker {
  return 'dishId' in blocker;
}

/** The line cannot be had as it is, so the quote's total and offers are not what anyone would get. */
export function losesLine(blocker: Blocker): boolean {
  return isLineBlocker(blocker) && blocker.code !== 'choice_needed';
}

export function blocksLine(blocker: Blocker, line: LineIdentity): blocker is LineBlocker {
  if (!isLineBlocker(blocker) || blocker.dishId !== line.dishId) return false;
  if (blocker.code !== 'dish_unavailable') return blocker.lineKey === lineKey(line);
  // This one names a dish, not a line: only a points line suffers when the points price is gone.
  return blocker.reason !== 'not_for_points' || line.paidWithPoints;
}

/** What is wrong with a line. The server lists the dish's own trouble before its options'. */
export function blockersOfLine(
  blockers: readonly Blocker[] | undefined,
  line: LineIdentity,
): LineBlocker[] {
  return (blockers ?? []).filter((blocker) => blocksLine(blocker, line));
}

/** A line is mended one trouble at a time, so its further blockers wait. The rest all stay. */
export function firstOfEachLine(blockers: readonly Blocker[]): Blocker[] {
  const subjects = blockers.map((blocker) => ('lineKey' in blocker ? blocker.lineKey : blocker));
  return blockers.filter((_, index) => subjects.indexOf(subjects[index] ?? '') === index);
}
