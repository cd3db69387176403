/** Whether at most `slips` letters added, dropped, changed or swapped turn one word into the other. */
function isWithin(slips: number, a: string, b: string, inA = 0, inB = 0): boolean {
  if (Math.abs(a.length - inA - (b.length - inB)) > slips) return false;
  let [i, j] = [inA, inB];
  while (i < a.length && a.charCodeAt(i) === b.charCodeAt(j)) [i, j] = [i + 1, j + 1];
  if (i === a.length || j === b.length) return true;
  if (slips === 0) return false;
  const left = slips - 1;
  return (
    isWithin(left, a, b, i + 1, j + 1) ||
    isWithin(left, a, b, i + 1, j) ||
    isWithin(left, a, b, i, j + 1) ||
    (a[i] === b[j + 1] && a[i + 1] === b[j] && isWithin(left, a, b, i + 2, j + 2))
  );
}

/** Words by their first letter, which people seldom get wrong, for completing and correcting. */
export class WordList {
  private readonly byInitial = new Map<string, string[]>();

  add(word: string): void {
    const words = this.byInitial.get(word.charAt(0));
    if (words) words.push(word);
    else this.byInitial.set(word.charAt(0), [word]);
  }

  /** The word must be in the list. */
  delete(word: string): void {
    const words = this.withInitialOf(word);
    words.splice(words.indexOf(word), 1);
  }

  startingWith(start: string): string[] {
    const second = start.charCodeAt(1);
    return this.withInitialOf(start).filter(
      (word) => start.length === 1 || (word.charCodeAt(1) === second && word.startsWith(start)),
    );
  }

  within(slips: number, typed: string): string[] {
    return this.withInitialOf(typed).filter((word) => isWithin(slips, typed, word));
  }

  private withInitialOf(word: string): string[] {
    return this.byInitial.get(word.charAt(0)) ?? [];
  }
}
