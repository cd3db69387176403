import * as fillings from './lexicon/fillings';
import { courses, holders, parts, plainKinds } from './lexicon/kinds';
import { borrowedNames, freeNames, varieties } from './lexicon/names';
import * as small from './lexicon/small-words';

export type Role =
  | 'kind'
  | 'course'
  | 'name'
  | 'filling'
  | 'sauce'
  | 'cooking'
  | 'detail'
  | 'aside'
  | 'house'
  | 'grade'
  | 'number'
  | 'preposition'
  | 'conjunction';

/** One entry of the lexicon, or a word that it lacks. */
export interface Term {
  /** The entry's first word. */
  id: string;
  role: Role;
  /** What a search for it also goes by: «рыба» for «лосось». */
  parent?: string;
  /** What it has anyway, so that saying so changes nothing. */
  usual: readonly string[];
  /** For a kind: its course, and which of two kinds in one name is the dish. */
  course?: string;
  rank?: 'holder' | 'plain' | 'part';
  /** The kind that it suggests. A firm one is not overruled by the category. */
  suggests?: string;
  isFirm?: boolean;
  /** Meat, fish or seafood. */
  isProtein?: boolean;
  /** For a cut: the animal, where the name gives none. */
  animal?: string;
  /** For a detail: two details of one facet tell two dishes apart. */
  facet?: string;
  /** A term that this one says as well: «сыр» for «сулугуни». */
  alsoSays?: string;
  grade?: number;
  isUnknown?: boolean;
}

export interface Entry {
  term: Term;
  words: string[];
}

export const listed = (list = ''): string[] =>
  list
    .trim()
    .split(/\s*,\s*/)
    .filter(Boolean);

type Traits = Omit<Term, 'id' | 'usual'>;

/** Entries are parted by `;` or a new line, and read `word, synonym < parent: usual, usual`. */
function parse(block: string, traits: Traits, afterColon?: 'animal' | 'suggests'): Entry[] {
  return block
    .trim()
    .split(/\s*[;\n]\s*/)
    .map((line) => {
      const [head = '', tail] = line.split(':');
      const [spellings, parent] = head.split('<');
      const words = listed(spellings);
      const term: Term = { ...traits, id: words[0]?.replace('=', '') ?? '', usual: [] };
      if (parent) term.parent = parent.trim();
      if (afterColon) term[afterColon] = tail?.trim();
      else term.usual = listed(tail);
      return { term, words };
    });
}

function parseEach(blocks: Record<string, string>, traits: (key: string) => Traits): Entry[] {
  return Object.entries(blocks).flatMap(([key, block]) => parse(block, traits(key)));
}

export function readLexicon(): Entry[] {
  return [
    ...parseEach(holders, (course) => ({ role: 'kind', rank: 'holder', course })),
    ...parseEach(plainKinds, (course) => ({ role: 'kind', rank: 'plain', course })),
    ...parseEach(parts, (course) => ({ role: 'kind', rank: 'part', course })),
    ...parse(courses, { role: 'course' }),
    ...parseEach(borrowedNames, (suggests) => ({ role: 'name', suggests })),
    ...parseEach(varieties, (suggests) => ({ role: 'name', suggests, isFirm: true })),
    ...parse(freeNames, { role: 'name' }),
    ...parse(fillings.proteinGroups, { role: 'filling', isProtein: true }),
    ...parseEach(fillings.proteins, (parent) => ({ role: 'filling', isProtein: true, parent })),
    ...parse(fillings.bonyCuts, { role: 'filling' }, 'animal'),
    ...parse(fillings.softCuts, { role: 'detail', facet: 'cut' }, 'animal'),
    ...parse(fillings.doughs, { role: 'detail', facet: 'dough' }),
    ...parse(fillings.looseFillings, { role: 'filling' }),
    ...parseEach(fillings.otherFillings, (parent) => ({ role: 'filling', parent })),
    ...parse(fillings.sauces, { role: 'sauce' }),
    ...parseEach(fillings.sorts, (facet) => ({ role: 'detail', facet, alsoSays: facet })),
    ...parseEach(fillings.makes, (alsoSays) => ({ role: 'aside', alsoSays })),
    ...parse(small.cooking, { role: 'cooking' }, 'suggests'),
    ...parse(small.asides, { role: 'aside' }),
    ...parseEach(small.brands, (suggests) => ({ role: 'aside', suggests })),
    ...parse(small.houseWords, { role: 'house' }),
    ...parseEach(small.grades, (grade) => ({ role: 'grade', grade: Number(grade) })),
    ...parse(small.prepositions.replaceAll(',', ';'), { role: 'preposition' }),
    ...parse(small.conjunctions, { role: 'conjunction' }),
  ];
}
