import { SET } from './choose-kind';
import { habits } from './lexicon/habits';
import { takeMeasures, type DishSize } from './measures';
import { withRole } from './read-category';
import { isAdjective, readTerms, type Said } from './read-terms';
import { anyFlavourOf, MAIN_COURSE } from './search-costs';
import type { Term } from './terms';
import { isOf, termOf, vocabulary } from './vocabulary';
import type { WordList } from './word-list';
import type { Word } from './words';

/** On the scale of search-costs.ts. */
const costs = {
  completed: 5,
  completedKnownWord: 80,
  typo: 10,
  byMaking: 20,
  grilledFish: 60,
  wider: 60,
  anyFlavour: 30,
};
/** Longer queries are pasted text, and would only cost time. */
const MOST_WORDS = 6;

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

/** What else a word may be: the start of another, or a typo. */
function guesses(
  { term, words: [word, ...more] }: Said,
  isLast: boolean,
  ownWords: OwnWords,
): [ids: string[], cost: number] {
  if (!word || more.length > 0 || term.role === 'number' || term.id.startsWith('без '))
    return [[], 0];
  if (term.isUnknown) {
    const completed = completions(word, ownWords);
    return completed.length > 0
      ? [completed, costs.completed]
      : [corrections(word, ownWords), costs.typo];
  }
  // «Сыр» may be on its way to «сырники». A whole dish's name, such as «суп», is not.
  const mayGoOn = isLast && term.role !== 'kind' && !term.suggests;
  return [mayGoOn ? completions(word, ownWords) : [], costs.completedKnownWord];
}

/** The phrases that the last two words may be the start of: «зелёный бор». */
function phraseCompletions(said: readonly Said[]): string[] {
  if (said.length < 2 || !said.at(-1)?.term.isUnknown) return [];
  const { words, idOfWord } = vocabulary();
  const typed = said.slice(-2).flatMap((one) => one.words.map(({ spelling }) => spelling));
  return words.startingWith(typed.join('')).map(idOfWord);
}

/** What else answers a word, given the kind of dish that the query names. */
function standIns(
  { id, role, suggests, parent }: Term,
  all: readonly Term[],
  kind = '',
): [id: string, cost: number][] {
  const found: [string, number][] = [];
  const meant = habits[kind]?.reads?.[id];
  if (meant) found.push([meant, 0]);
  // «Вок» finds noodles too.
  if (role === 'cooking' && suggests) found.push([suggests, costs.byMaking]);
  // A fish steak is read as grilled fish.
  const isFish = all.some((term) => isOf('рыба', term.id));
  if (id === 'стейк' && isFish) found.push(['шашлык', costs.grilledFish]);
  // «Шашлык из свинины» is usually of the neck.
  if (id === 'шея' && all.length > 1) found.push(['шашлык', costs.wider]);
  // Prawns are among the seafood.
  if (kind && parent === 'морепродукты') found.push([parent, costs.wider]);
  // Plain «Чай» is black or green, but has no thyme in it.
  const isFlavour = role === 'detail' || (role === 'filling' && kind !== 'чай' && kind !== 'кофе');
  if (kind && isFlavour) found.push([anyFlavourOf(kind), costs.anyFlavour]);
  return found;
}

/** Whether menus may leave it unsaid: «борщ со сметаной», «шаурма в лаваше», «сет роллов». */
function goesWithoutSaying(term: Term, all: readonly Term[], kind = ''): boolean {
  if (habits[kind]?.reads?.[term.id]) return false;
  if (['aside', 'house', 'grade', 'number'].includes(term.role)) return true;
  if (kind === SET) return term.id === 'ролл' || term.id === 'суши';
  const dishes = all.flatMap((one) =>
    one.isFirm && one.suggests ? [one, termOf(one.suggests)] : one,
  );
  return (
    !term.isProtein && term.role !== 'name' && dishes.some(({ usual }) => usual.includes(term.id))
  );
}

/** What a query of one word usually leaves out: «фри» is potatoes, and «рыба» a main course. */
function leftUnsaid([one, another]: readonly Said[]): string | undefined {
  if (!one || another) return undefined;
  if (one.term.id === 'фри') return 'картофель';
  return one.term.isProtein && !isAdjective(one) ? MAIN_COURSE : undefined;
}

export function readQuery(text: string, ownWords: OwnWords): Query {
  const { size, rest } = takeMeasures(text);
  const said = readTerms(rest).slice(0, MOST_WORDS);
  const all = said.map(({ term }) => term);
  const kinds = withRole(all, 'kind').map(({ id }) => id);
  const kind = kinds.includes(SET) ? SET : kinds[0];

  const phrases = phraseCompletions(said).map((id) => [id, costs.completed] as const);
  const wanted = said.map((one, at): Wanted => {
    const { term } = one;
    const isLast = at === said.length - 1;
    const [guessed, cost] = guesses(one, isLast, ownWords);
    // A letter or two of the next word must not empty the list.
    const isJustBegun = isLast && at > 0 && term.isUnknown === true && term.id.length < 3;
    return {
      terms: new Map([
        ...guessed.map((id) => [id, cost] as const),
        ...(at >= said.length - 2 ? phrases : []),
        ...standIns(term, all, kind),
        [term.id, 0],
      ]),
      isOptional: isJustBegun || goesWithoutSaying(term, all, kind),
    };
  });
  // With nothing else to go by, «домашний» is what is asked for.
  if (wanted.every(({ isOptional }) => isOptional)) {
    wanted.forEach((one, at) => (one.isOptional = all[at]?.role === 'number'));
  }
  const unsaid = leftUnsaid(said);
  if (unsaid) wanted.push({ terms: new Map([[unsaid, 0]]), isOptional: true });
  const [graded] = withRole(all, 'grade');
  if (graded) size.grade = graded.grade;
  return { wanted, size, numbers: withRole(all, 'number').map(({ id }) => Number(id)) };
}

export const namesSize = ({ size, numbers }: Query): boolean =>
  numbers.length + Object.keys(size).length > 0;

/** Whether the dish is of the size that the query names. */
export function hasAskedSize({ size: asked, numbers }: Query, size: DishSize): boolean {
  const amount = size.millilitres ?? size.grams;
  const agrees = (wanted?: number, given?: number): boolean =>
    wanted === undefined || wanted === given;
  const isMeasure = (number: number): boolean =>
    [amount, size.grams, size.pieces, size.centimetres].includes(number) ||
    amount === Math.round(number * 1000);
  return (
    agrees(asked.centimetres, size.centimetres) &&
    agrees(asked.pieces, size.pieces) &&
    agrees(asked.millilitres, amount) &&
    agrees(asked.grams, size.grams ?? amount) &&
    agrees(asked.grade, size.grade) &&
    numbers.every(isMeasure)
  );
}
