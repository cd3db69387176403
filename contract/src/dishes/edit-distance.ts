/** Letters added, dropped, changed or swapped between two words. Past `most`, any greater number. */
export function editDistance(a: string, b: string, most: number): number {
  if (Math.abs(a.length - b.length) > most) return most + 1;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  if (at === a.length || at === b.length) return Math.abs(a.length - b.length);
  if (most === 0) return 1;

  const after = (inA: number, inB: number): number =>
    1 + editDistance(a.slice(at + inA), b.slice(at + inB), most - 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return Math.min(after(1, 1), after(1, 0), after(0, 1), isSwap ? after(2, 2) : Infinity);
}
