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

/** The word itself stays beside its stem, since a typo can make the stemmer cut elsewhere. */
export function formsOf(word: string): string[] {
  return [...new Set([word, withoutFleetingVowel(stemmer(word))].map(bySound))];
}

/** The word with each pair of neighbouring letters swapped, a slip that counts as two edits. */
export function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}
