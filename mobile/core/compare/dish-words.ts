import { stemmer } from '@orama/stemmers/russian';
import { foldForSearch } from '@yuzhny-stol/contract';

const linkingWords = new Set(['с', 'со', 'и', 'из', 'в', 'во', 'на', 'по', 'под']);

export function wordsOf(text: string): string[] {
  return foldForSearch(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '' && !linkingWords.has(word));
}

/** Spellings that sound alike: «капуччино» and «капучино», «чизкэйк» and «чизкейк». */
function bySound(word: string): string {
  return word
    .replace(/(\D)\1/g, '$1')
    .replace(/э/g, 'е')
    .replace(/щ/g, 'ш');
}

/** The stemmer keeps the vowel that «огурец» and «угорь» lose in their other cases. */
function withoutFleetingVowel(stem: string): string {
  return stem.replace(/(..)[ео]([кцр])$/, '$1$2');
}

/** By stem: what menus call one thing in two ways, as in «4 сыра» and «Четыре сыра». */
const otherNames = new Map([
  ['шаверм', 'шаурм'],
  ['три', '3'],
  ['четыр', '4'],
  ['пят', '5'],
]);

/** The word itself stays beside its stem, since a typo can make the stemmer cut elsewhere. */
export function formsOf(word: string): string[] {
  const stem = withoutFleetingVowel(stemmer(word));
  return [...new Set([word, stem, otherNames.get(stem) ?? stem].map(bySound))];
}

/** The word with each pair of neighbouring letters swapped, a slip that counts as two edits. */
export function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
