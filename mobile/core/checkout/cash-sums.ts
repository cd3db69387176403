const NOTES = [500, 1000, 2000, 5000];

/** What a customer is likely to hand over: the total rounded up to each large note. */
export function cashSumsAbove(total: number): number[] {
  const sums = NOTES.map((note) => Math.ceil(total / note) * note);
  return [...new Set(sums)].filter((sum) => sum > total).sort((a, b) => a - b);
}

/** A sum that the total has since outgrown needs no change. */
export function changeDue(changeFrom: number | null, total: number): number | undefined {
  return changeFrom !== null && changeFrom > total ? changeFrom : undefined;
}
