/**
 * Which cells of a row to mark. Equal values are marked alike, and an unknown one is left out.
 * Where the known values are all the same, none is better.
 */
export function bestValues(
  values: readonly (number | null | undefined)[],
  better: 'lower' | 'higher',
): boolean[] {
  const known = values.filter((value) => typeof value === 'number');
  const best = better === 'lower' ? Math.min(...known) : Math.max(...known);
  return values.map((value) => value === best && differ(known));
}

export function differ(values: readonly (string | number)[]): boolean {
  return new Set(values).size > 1;
}
