import { compoundEndings, compoundStarts, shorthand } from './lexicon/small-words';
import { remembering } from './remembering';
import { listed, readLexicon, type Term } from './terms';
import { WordList } from './word-list';
import { stemOf, toWords, type Word } from './words';

const LONGEST_PHRASE = 4;
const SHORTEST_HALF = 3;
/** In a shorter stem, another vowel is more likely another word. */
const SOUNDS_ALIKE_FROM = 6;

/** From this length, a stem that is a letter away from only one known stem is a slip for it. */
const SLIPS_FROM = 7;

const spellingOf = (words: readonly Word[]): string => words.map((word) => word.spelling).join(' ');
const stemsOf = (words: readonly Word[]): string => words.map((word) => word.stem).join(' ');
/** Unstressed vowels are what people misspell: «маргорита», «чашашули». */
const soundOf = remembering((stem): string =>
  stem.replace(/о/g, 'а').replace(/[еяы]/g, 'и').replace(/щ/g, 'ш'),
);

/** A word or a phrase of a text, and the terms that it stands for. */
export interface Phrase {
  terms: readonly Term[];
  words: readonly Word[];
}

/** The lexicon, arranged for looking words up. */
export class Vocabulary {
  private readonly terms = new Map<string, Term>();
  private readonly bySpelling = new Map<string, readonly Term[]>();
  private readonly byStem = new Map<string, readonly Term[]>();
  private readonly bySound = new Map<string, readonly Term[]>();
  private readonly phraseStarts = new Set<string>();
  private readonly endings = compoundEndings.flatMap(toWords);
  private readonly starts = compoundStarts.flatMap(toWords);
  private readonly ids = new Map<string, string>();
  /** Every word and phrase without its spaces, and its stem, for completing and correcting. */
  readonly words = new WordList();
  readonly idOfWord = (word: string): string => this.ids.get(word) ?? word;

  constructor() {
    const entries = readLexicon();
    for (const { term } of entries) this.terms.set(term.id, term);
    for (const { term, words } of entries) {
      const terms = term.alsoSays ? [this.term(term.alsoSays), term] : [term];
      for (const written of words) this.add(written, terms);
    }
    for (const { term, words } of entries) {
      if (term.role === 'filling') for (const written of words) this.addReversed(written, term);
    }
    // All are read before any is added, so that none is read through another.
    Object.entries(shorthand)
      .map(([words, meaning]) => ({ words, phrases: this.read(toWords(meaning)) }))
      .forEach(({ words, phrases }) => {
        const terms = phrases.flatMap((phrase) => phrase.terms);
        for (const written of listed(words)) this.add(written, terms);
      });
  }

  /** The term with this id. For a word that the lexicon lacks, an own name. */
  term(id: string): Term {
    return this.terms.get(id) ?? { id, role: 'name', usual: [], isUnknown: true };
  }

  /** The longest phrases first, from left to right. No word is left out. */
  read(words: readonly Word[]): Phrase[] {
    const phrases: Phrase[] = [];
    for (let at = 0; at < words.length; at += phrases.at(-1)?.words.length ?? 1) {
      phrases.push(this.phraseAt(words, at));
    }
    return phrases;
  }

  private add(written: string, terms: readonly Term[]): void {
    const words = toWords(written);
    const spelling = words.map((word) => word.spelling).join('');
    const joined = { spelling, stem: stemOf(spelling) };
    this.bySpelling.set(spellingOf(words), terms);
    for (const word of written.startsWith('=') ? [spelling] : [spelling, joined.stem]) {
      if (!this.ids.has(word)) this.words.add(word);
      this.ids.set(word, terms.at(-1)?.id ?? word);
    }
    if (words.length > 1) this.phraseStarts.add(soundOf(words[0]?.stem ?? ''));
    if (written.startsWith('=')) return;
    this.byStem.set(stemsOf(words), terms);
    for (const stem of [joined.stem, stemsOf(words)]) {
      if (stem.length >= SOUNDS_ALIKE_FROM) this.bySound.set(soundOf(stem), terms);
    }
    // «Томям» and «хотдог», but not «сс».
    if (words.length > 1 && spelling.length > 3 && !this.byStem.has(joined.stem)) {
      this.byStem.set(joined.stem, terms);
    }
  }

  /** Canteens put the adjective last: «капуста цветная». */
  private addReversed(written: string, term: Term): void {
    const words = toWords(written).reverse();
    if (words.length !== 2 || !/^\S+(ый|ий|ая|ое|ые) /.test(written)) return;
    if (!this.byStem.has(stemsOf(words))) this.byStem.set(stemsOf(words), [term]);
    this.phraseStarts.add(soundOf(words[0]?.stem ?? ''));
  }

  private phraseAt(all: readonly Word[], at: number): Phrase {
    const word = all[at] as Word;
    const longest = this.phraseStarts.has(soundOf(word.stem)) ? LONGEST_PHRASE : 1;
    for (let length = Math.min(longest, all.length - at); length > 1; length -= 1) {
      const words = all.slice(at, at + length);
      const terms =
        this.bySpelling.get(spellingOf(words)) ??
        this.byStem.get(stemsOf(words)) ??
        this.misspeltPhrase(words);
      if (terms) return { terms, words };
    }
    const terms = this.lookUp(word);
    if (terms) return { terms, words: [word] };
    return this.joinedAt(all, at) ?? { terms: this.splitCompound(word), words: [word] };
  }

  /** Known words are taken as written, or «мясо-сыр» would be «мисо сиру». */
  private misspeltPhrase(words: readonly Word[]): readonly Term[] | undefined {
    const isKnown = ({ spelling, stem }: Word): boolean =>
      this.bySpelling.has(spelling) || this.byStem.has(stem);
    return words.every(isKnown) ? undefined : this.bySound.get(soundOf(stemsOf(words)));
  }

  /** One word written as two: «нар-шараб». */
  private joinedAt(all: readonly Word[], at: number): Phrase | undefined {
    const words = all.slice(at, at + 2);
    if (words.some(({ spelling }) => spelling.length < SHORTEST_HALF)) return undefined;
    const terms = this.byStem.get(stemOf(words.map(({ spelling }) => spelling).join('')));
    return terms && { terms, words };
  }

  private lookUp({ spelling, stem }: Word): readonly Term[] | undefined {
    if (/^\d/.test(stem)) return [{ id: stem, role: 'number', usual: [] }];
    return (
      this.bySpelling.get(spelling) ??
      this.byStem.get(stem) ??
      this.adjectiveOf(stem) ??
      this.diminutiveOf(stem) ??
      this.bySound.get(soundOf(stem)) ??
      this.slipFor(stem)
    );
  }

  /** «Грибной» is «грибы», and «клубничный» is «клубника». */
  private adjectiveOf(stem: string): readonly Term[] | undefined {
    if (!stem.endsWith('н')) return undefined;
    const noun = stemOf(stem.slice(0, -1).replace(/ч$/, 'к'));
    const terms = this.byStem.get(noun) ?? this.slipFor(noun);
    return terms?.[0]?.role === 'filling' ? terms : undefined;
  }

  /** «Греночки» are «гренки», and «с чесночком» is «с чесноком». */
  private diminutiveOf(stem: string): readonly Term[] | undefined {
    const root = /^(.{4,}?)(?:[оеию]чк|чик|ик)$/.exec(stem)?.[1];
    if (!root) return undefined;
    return [`${root}к`, root, stem.replace(/чк$/, 'к')]
      .map((plain) => this.byStem.get(plain))
      .find((terms) => terms?.[0]?.role === 'filling' || terms?.[0]?.role === 'kind');
  }

  /** Menus have typos too: «с картофлем». Places often differ by a letter, so they are left alone. */
  private slipFor(stem: string): readonly Term[] | undefined {
    if (stem.length < SLIPS_FROM || stem.endsWith('ск')) return undefined;
    const near = this.words.within(1, stem).filter((word) => word.length >= SLIPS_FROM);
    const [meant, another] = new Set(near.map((word) => this.byStem.get(word)).filter(Boolean));
    return another ? undefined : meant;
  }

  private splitCompound({ spelling, stem }: Word): readonly Term[] {
    const leavesWord = (part: Word): boolean => spelling.length > part.spelling.length + 2;
    const ending = this.endings.find((end) => leavesWord(end) && spelling.endsWith(end.spelling));
    const start = this.starts.find((one) => leavesWord(one) && spelling.startsWith(one.spelling));
    const at = ending ? -ending.spelling.length : start?.spelling.length;
    if (at === undefined) return [this.term(stem)];
    const parts = [spelling.slice(0, at), spelling.slice(at)];
    const phrases = this.read(parts.map((part) => ({ spelling: part, stem: stemOf(part) })));
    return phrases.flatMap(({ terms }) => terms);
  }
}

let arranged: Vocabulary | undefined;

/** Arranged at first use, so that the app's start does not pay for it. */
export const vocabulary = (): Vocabulary => (arranged ??= new Vocabulary());

export const termOf = (id: string): Term => vocabulary().term(id);

/** The term, and all that it is a sort of: «салями», «колбаса», «мясо». */
export const lineageOf = remembering((id: string): readonly string[] => {
  const { parent } = termOf(id);
  return parent ? [id, ...lineageOf(parent)] : [id];
});

/** Whether the term is the wider one, or a sort of it. */
export const isOf = (wider: string, id: string): boolean => lineageOf(id).includes(wider);
