import { foldForSearch } from '../input/search';
import { numerals } from './lexicon/small-words';
import { remembering } from './remembering';

export interface Word {
  /** In one alphabet, and without the letters that people disagree on. */
  spelling: string;
  /** The same for all its cases, genders and numbers. */
  stem: string;
}

const LATIN_TWINS = 'acepoxykmthb';
const CYRILLIC_TWINS = 'асерохукмтнв';

const sounds: Record<string, string> = {
  ...Object.fromEntries(
    [...'abcdefghijklmnopqrstuvwyz'].map((letter, at) => [letter, 'абкдефгхижклмнопкрстуввиз'[at]]),
  ),
  ...{ x: 'кс', sh: 'ш', ch: 'ч', zh: 'ж', kh: 'х', ph: 'ф', ts: 'ц', zz: 'ц', ya: 'я', yu: 'ю' },
};

const swap = (word: string, from: string, to: string): string =>
  [...word].map((letter) => to[from.indexOf(letter)] ?? letter).join('');

/** «Cоca» and «Цезaрь» each hide a letter of the other alphabet. */
function inOneAlphabet(word: string): string {
  if (word === 'c' || word === 'co') return swap(word, LATIN_TWINS, CYRILLIC_TWINS);
  if (!/[a-z]/.test(word) || !/[а-я]/.test(word)) return word;
  const cyrillic = swap(word, LATIN_TWINS, CYRILLIC_TWINS);
  const latin = swap(word, CYRILLIC_TWINS, LATIN_TWINS);
  if (/[а-я]/.test(latin)) return cyrillic;
  const isMostlyLatin = 2 * word.replace(/[^a-z]/g, '').length >= word.length;
  return /[a-z]/.test(cyrillic) || (isMostlyLatin && word.length > 2) ? latin : cyrillic;
}

function spell(written: string): string {
  const word = inOneAlphabet(written);
  // Sizes stay Latin: «S» is not «с».
  if (/^(?:[a-z]|x+l)$/.test(word)) return word;
  return word
    .replace(/[szckp]h|ts|zz|y[au]|[a-z]/g, (letters) => sounds[letters] ?? letters)
    .replace(/[ьъ]/g, '')
    .replace(/э/g, 'е')
    .replace(/й/g, 'и')
    .replace(/([а-я])\1+/g, '$1');
}

const ending = /^(.{3,}?)(?:[ыиая]ми|[ое]го|[ое]му|[ыиая]х|[ыиаяое]м|[ое]в|[аеиоуыюя])$/;

/**
 * Names hold only nouns and adjectives, so only their endings are cut. A general stemmer takes
 * «лосось» for a verb, and parts it from «лососем».
 */
export function stemOf(spelling: string): string {
  const shorter = ending.exec(spelling)?.[1];
  if (shorter) return stemOf(shorter);
  // The vowel that «тунец» has and «тунцом» has not.
  return spelling.replace(/^(.{2,}[^аеиоуыюя])[ео]([кц])$/, '$1$2');
}

const digits = new Map(
  Object.entries(numerals).flatMap(([digit, words]) =>
    words.split(', ').map((word) => [word, digit]),
  ),
);

const toWord = remembering((written: string): Word => {
  const number = /\d/.test(written)
    ? written.replace(',', '.').replace(/\s/, '')
    : digits.get(written);
  if (number) return { spelling: number, stem: number };
  const spelling = spell(/^[+&]$/.test(written) ? 'и' : written);
  return { spelling, stem: stemOf(spelling) };
});

export function toWords(text: string): Word[] {
  // Folding would turn «№» into letters.
  const folded = foldForSearch(text.replace(/№/g, '#')).replace(/[\p{Cf}\p{M}'’`]/gu, '');
  const written = folded.match(/(?:#\s?)?\d+(?:[.,]\d+)?|\p{L}+|[+&]/gu) ?? [];
  return written.map(toWord).filter(({ spelling }) => spelling !== '');
}
