/** Text as search compares it: no case, and no difference between е and ё. */
export function foldForSearch(value: string): string {
  return value.normalize('NFC').toLowerCase().replace(/ё/g, 'е').trim();
}

/** True when every word of the query occurs in the text, in any order. */
export function matchesSearch(value: string, query: string): boolean {
  const folded = foldForSearch(value);
  return foldForSearch(query)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}
