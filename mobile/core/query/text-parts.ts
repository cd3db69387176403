type Pair = [key: string, text: string];

const partKey = (key: string, index: number): string => `${key}#${index}`;
const FIRST_PART = /#0$/;
const HALF_A_CHARACTER = /[\ud800-\udbff]/;

/** A text under numbered keys, in parts of at most `partLength` characters. */
export function splitIntoParts(key: string, text: string, partLength: number): Pair[] {
  const parts: Pair[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + partLength;
    // A phone stores UTF-8, in which half of an emoji is lost.
    if (HALF_A_CHARACTER.test(text.charAt(end - 1))) end -= 1;
    parts.push([partKey(key, parts.length), text.slice(start, end)]);
    start = end;
  }
  return parts;
}

export interface JoinedText {
  key: string;
  text: string;
  partKeys: string[];
}

/** The texts that these parts came from. A text ends where a part is missing. */
export function joinParts(stored: ReadonlyMap<string, string>): JoinedText[] {
  return [...stored.keys()]
    .filter((first) => FIRST_PART.test(first))
    .map((first) => {
      const key = first.replace(FIRST_PART, '');
      const partKeys = [];
      for (let index = 0; stored.has(partKey(key, index)); index++) {
        partKeys.push(partKey(key, index));
      }
      return { key, partKeys, text: partKeys.map((part) => stored.get(part)).join('') };
    });
}
