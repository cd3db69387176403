/** Text as search compares it: no case, and no difference between е and ё. */
export function foldForSearch(value: string): string {
  return value.normalize('NFKC').toLowerCase().replace(/ё/g, 'е').trim();
}

/** Words and numbers without the punctuation around them. `0,5` and `0.5` are one number. */
function wordsOf(value: string): string[] {
  const words = foldForSearch(value)
    .replace(/[\p{Cf}\p{M}]/gu, '')
    .match(/\d+(?:[.,]\d+)?|\p{L}+/gu);
  return (words ?? []).map((word) => word.replace(',', '.'));
}

/** True when every word of the query occurs in the text, in any order. */
export function matchesSearch(value: string, query: string): boolean {
  const words = wordsOf(value);
  const spaced = words.join(' ');
  // People leave out hyphens and spaces too: «томям», «ростовнадону».
  const spansWords = (typed: string): boolean =>
    words.some(
      (word, index) => typed.startsWith(word) && words.slice(index).join('').startsWith(typed),
    );
  return wordsOf(query).every((typed) => spaced.includes(typed) || spansWords(typed));
}
