import { takeMeasures, type DishSize } from './measures';
import { readTerms, type Said } from './read-terms';
import { anyFlavourOf } from './search-costs';
import { vocabulary } from './vocabulary';
import type { WordList } from './word-list';
import type { Word } from './words';

/** On the scale of search-costs.ts. */
const costs = { completed: 5, completedKnownWord: 80, typo: 10, byMaking: 20, anyFlavour: 30 };
/** Longer queries are pasted text, and would only cost time. */
const MOST_WORDS = 8;

/** One word of a query: the terms that answer it, and what each costs. */
export interface Wanted {
  terms: Map<string, number>;
  /** «Домашний» puts a dish first, but does not rule out the rest. */
  isOptional: boolean;
}

export interface Query {
  wanted: Wanted[];
  size: DishSize;
  /** Numbers without a unit, which may be any measure. */
  numbers: number[];
}

/** Words of the searched menus that the lexicon lacks, as stems. */
type OwnWords = WordList;

const SHORTEST_WITH_A_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 8;

function completions({ spelling }: Word, ownWords: OwnWords): string[] {
  const { words, idOfWord } = vocabulary();
  return [...words.startingWith(spelling).map(idOfWord), ...ownWords.startingWith(spelling)];
}

function corrections({ spelling, stem }: Word, ownWords: OwnWords, slips = 1): string[] {
  if (spelling.length < SHORTEST_WITH_A_TYPO) return [];
  const { words, idOfWord } = vocabulary();
  // Two short words that differ by a letter are two words.
  const isLong = (word: string): boolean => word.length >= SHORTEST_WITH_A_TYPO;
  const known = [...new Set([spelling, stem])]
    .filter(isLong)
    .flatMap((typed) => words.within(slips, typed));
  const ids = [
    ...known.filter(isLong).map(idOfWord),
    ...ownWords.within(slips, stem).filter(isLong),
  ];
  const mayHaveTwo = ids.length === 0 && slips === 1 && spelling.length >= SHORTEST_WITH_TWO_TYPOS;
  return mayHaveTwo ? corrections({ spelling, stem }, ownWords, 2) : ids;
}

function want({ term, words }: Said, isLast: boolean, ownWords: OwnWords): Wanted {
  const terms = new Map([[term.id, 0]]);
  const offer = (ids: string[], cost: number): void =>
    ids.forEach((id) => terms.set(id, terms.get(id) ?? cost));
  // «Вок» finds noodles too.
  if (term.role === 'cooking' && term.suggests) offer([term.suggests], costs.byMaking);
  const [word] = words;
  if (word && words.length === 1 && term.role !== 'number') {
    if (term.isUnknown && !term.id.startsWith('без ')) {
      const completed = completions(word, ownWords);
      offer(completed, costs.completed);
      if (completed.length === 0) offer(corrections(word, ownWords), costs.typo);
    } else if (isLast && term.role !== 'kind' && !term.suggests) {
      // «Сыр» may be on its way to «сырники». A whole dish's name, such as «суп», is not.
      offer(completions(word, ownWords), costs.completedKnownWord);
    }
  }
  return { terms, isOptional: ['aside', 'house', 'grade', 'number'].includes(term.role) };
}

export function readQuery(text: string, ownWords: OwnWords): Query {
  const { size, rest } = takeMeasures(text);
  const said = readTerms(rest).slice(0, MOST_WORDS);
  const wanted = said.map((one, at) => want(one, at === said.length - 1, ownWords));

  const kind = said.find(({ term }) => term.role === 'kind')?.term.id;
  said.forEach(({ term }, at) => {
    // Plain «Чай» is black or green, but has no thyme in it.
    const isFlavour =
      term.role === 'detail' || (term.role === 'filling' && kind !== 'чай' && kind !== 'кофе');
    if (kind && isFlavour) wanted[at]?.terms.set(anyFlavourOf(kind), costs.anyFlavour);
    if (term.role === 'grade') size.grade = term.grade;
  });
  const numbers = said
    .filter(({ term }) => term.role === 'number')
    .map(({ term }) => Number(term.id));
  // With nothing else to go by, «домашний» is what is asked for.
  if (wanted.every(({ isOptional }) => isOptional)) {
    wanted.forEach((one, at) => (one.isOptional = said[at]?.term.role === 'number'));
  }
  return { wanted, size, numbers };
}

/** Whether the dish is of the size that the query names. True where it names none. */
export function hasAskedSize({ size: asked, numbers }: Query, size: DishSize): boolean {
  const { grams, millilitres = grams, pieces, centimetres, grade } = size;
  const measures = [grams, millilitres, pieces, centimetres];
  const known: DishSize = { grams: grams ?? millilitres, millilitres, pieces, centimetres, grade };
  return (
    (Object.keys(asked) as (keyof DishSize)[]).every((unit) => asked[unit] === known[unit]) &&
    numbers.every(
      (number) => measures.includes(number) || millilitres === Math.round(number * 1000),
    )
  );
}
