import type { Course } from './dinner';

/** The first release kept the typed text, and pinned a dish at each venue that had a match. */
export interface FirstReleaseCourse {
  id: number;
  title: string;
  qty: number;
  picks: Record<string, string | null>;
}

/** A row is now about a dish, so one in which every dish was turned down has nothing to keep. */
export function upgradeDinner(saved: readonly FirstReleaseCourse[]): Course[] {
  return saved.flatMap(({ id, title, qty, picks }) => {
    const dishId = Object.values(picks).find((pick) => pick !== null);
    return dishId ? { id, title, qty, picks, dishId } : [];
  });
}
