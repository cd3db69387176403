import type { Term } from './terms';
import { vocabulary, type Phrase } from './vocabulary';
import { toWords, type Word } from './words';

/** A term in its place in a name. */
export interface Said {
  term: Term;
  words: readonly Word[];
  /** Before any preposition, where the dish itself is named. */
  isHead: boolean;
  /** In the head or after «из», where a name says what the dish is made of. */
  isMain: boolean;
  /** «В сливочном соусе» is about the sauce, and is no filling. */
  isSauce: boolean;
  /** 0 for the dish itself. Each «с», comma or further «и» after that starts the next side. */
  side: number;
}

export const SAUCE = 'соус';

/** «Колбаски», «сосиски» and «закуски» only end like «греческий». */
export const isAdjective = ({ words }: Said): boolean =>
  words.length === 1 && /(ыи|ои|ая|ое|ые|(?<!ба|си|ку)ски)$/.test(words[0]?.spelling ?? '');

/** «Рисовая» may be noodles or porridge, and «кофейный» a cake. «Мороженое» is a noun. */
export const onlyDescribes = (said: Said): boolean =>
  said.term.role === 'kind' && isAdjective(said) && !/(ое|ая)$/.test(said.term.id);

function markSauce(clause: Said[], opensName: boolean): void {
  const at = clause.findIndex(({ term }) => term.id === SAUCE);
  if (at < 0) return;
  // «Сырный соус» is a sauce, but «Курица, соус терияки» is not.
  const follows = clause.slice(0, at).findLastIndex(({ term }) => term.isProtein || term.animal);
  if (opensName && follows < 0) return;
  for (const said of clause.slice(follows + 1)) {
    said.isSauce = true;
    said.isHead = false;
    said.isMain = false;
  }
}

const isDish = ({ term }: Said): boolean =>
  term.role === 'kind' || Boolean(term.isProtein ?? term.animal ?? term.suggests);

const isLoneKind = ([first, ...more]: readonly Phrase[]): boolean =>
  more.length === 0 && first?.terms[0]?.rank === 'holder' && first.terms[0].id !== SAUCE;

const startsSide = ({ id }: Term, sides: number): boolean =>
  id === 'с' || id === 'со' || (id === 'и' && sides > 0);

/** The terms of a text, without the words that only join them. */
export function readTerms(text: string): Said[] {
  const clauses: Said[][] = [];
  let isHead = true;
  let isMain = true;
  let side = 0;
  let before = '';
  for (const part of text.split(/,(?!\d)/)) {
    const phrases = vocabulary().read(toWords(part));
    // Restaurants put a comma where others put «с»: «Утка, пюре, шпинат». «Цезарь, ролл» is a roll.
    if (clauses.flat().some(isDish) && !isLoneKind(phrases)) {
      isHead = isMain = false;
      side += 1;
    }
    clauses.push([]);
    for (const { terms, words } of phrases) {
      const only = words.length === 1 ? words[0]?.spelling : undefined;
      if (only === 'по' || only === 'без') {
        before = only;
        continue;
      }
      for (const term of terms) {
        // «С соусом из грибов» is still about the sauce.
        if (term.id === 'из' && !isHead && clauses.at(-1)?.at(-1)?.term.id === SAUCE) continue;
        if (term.role === 'preposition' || term.role === 'conjunction') {
          isHead &&= term.role === 'conjunction';
          if (term.role === 'preposition') isMain = term.id === 'из';
          if (startsSide(term, side)) side += 1;
          clauses.push([]);
          continue;
        }
        // «Без свинины» must not be found as pork, and «рыба по-гречески» is no salad.
        const meant = before === 'без' ? vocabulary().term(`без ${term.id}`) : term;
        clauses.at(-1)?.push({
          term: meant,
          words,
          isHead: isHead && before === '',
          isMain,
          isSauce: false,
          side,
        });
      }
      before = '';
    }
  }
  clauses.forEach((clause) => markSauce(clause, clause[0]?.isHead ?? false));
  return clauses.flat();
}
